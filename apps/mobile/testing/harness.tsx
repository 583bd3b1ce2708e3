import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { http } from '@/api/client';
import { watchConnection } from '@/api/connection';
import { queryClient } from '@/api/query-client';
import { Toast } from '@/components/ui/toast';
import { closeBuySheet } from '@/store/buy-sheet';
import { beginSession, endSession } from '@/store/session';
import { hideToast } from '@/store/toast';
import { paperTheme } from '@/theme/library-themes';

import { aUser } from './records';
import { router } from './router';

const Stack = createNativeStackNavigator();

// A busy machine is slow, not wrong.
configure({ asyncUtilTimeout: 10_000 });

class Failure {
  constructor(
    readonly status: number | 'ERR_NETWORK' | 'ETIMEDOUT',
    readonly body?: object,
  ) {}
}

/** Replies for `fakeServer`. */
export const refusal = (status: number, code: string, message: string) =>
  new Failure(status, { code, message });
export const unreachable = new Failure('ERR_NETWORK');
export const timedOut = new Failure('ETIMEDOUT');

/**
 * Answers the app's requests from a table keyed like `GET /credits`. A value is the reply, or a
 * function of the call. Anything else gets 404. Returns the calls, as they are made.
 */
export function fakeServer(routes: Record<string, unknown>) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = { route, body, params: config.params, headers: config.headers };
    calls.push(call);
    const entry = route in routes ? routes[route] : refusal(404, 'not_found', 'Not found.');
    const data = typeof entry === 'function' ? await entry(call) : entry;
    if (!(data instanceof Failure)) return { status: 200, data, headers: {}, config };
    if (typeof data.status === 'string') throw new AxiosError('No reply', data.status, config);
    const response = { status: data.status, data: data.body };
    throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
  };
  return Object.assign(calls, { calls });
}

export function signIn() {
  beginSession({ token: 'token', user: aUser() });
}

export function goOffline() {
  act(() => onlineManager.setOnline(false));
}

/** Renders one screen or component for a signed-in seller. */
export function renderInApp(ui) {
  signIn();
  return render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={paperTheme}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="under test">{() => ui}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
          <Toast />
        </PaperProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
}

/** Renders the first of these screens, by path, then follows the router's pushes and backs. */
export function renderRoutes(screens) {
  function Routes() {
    const [stack, setStack] = useState(Object.keys(screens).slice(0, 1));
    router.push.mockImplementation((path) => setStack((old) => [...old, path]));
    router.back.mockImplementation(() => setStack((old) => old.slice(0, -1)));
    return createElement(screens[stack.at(-1)]);
  }
  return renderInApp(<Routes />);
}

/** Nothing is laid out in a test, so views that measure themselves are told their size. */
export function layOut(testID: string, width = 360, height = 360) {
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout: { width, height } } });
}

// A finished mutation would otherwise keep a five-minute timer, and Jest, alive.
queryClient.getDefaultOptions().mutations.gcTime = Infinity;

afterEach(() => {
  cleanup();
  watchConnection()();
  onlineManager.setOnline(true);
  endSession();
  queryClient.clear();
  closeBuySheet();
  hideToast();
});
