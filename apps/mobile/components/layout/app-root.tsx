import { ThemeProvider } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { watchConnection } from '@/api/connection';
import { offlineCache } from '@/api/offline-cache';
import { queryClient } from '@/api/query-client';
import { JobAnnouncer } from '@/components/jobs/job-announcer';
import { Toast } from '@/components/ui/toast';
import { useSession } from '@/store/session';
import { interfaceFonts, otherBrandFonts } from '@/theme/font-files';
import { navigationTheme, paperTheme } from '@/theme/library-themes';

import { SignedInExtras } from './signed-in-extras';
import { stackOptions } from './seller-navigator';

void SplashScreen.preventAutoHideAsync();

export function AppRoot() {
  useEffect(watchConnection, []);
  return (
    <GestureHandlerRootView>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={offlineCache}
        // What was stored is shown at once, but the server may know better by now.
        onSuccess={() => void queryClient.invalidateQueries()}
      >
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <ThemeProvider value={navigationTheme}>
              <StatusBar style="light" />
              <SignInGate />
              <Toast />
            </ThemeProvider>
          </PaperProvider>
        </KeyboardProvider>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}

function SignInGate() {
  const signedIn = useSession((session) => session.token !== null);
  const [fontsLoaded, fontError] = useFonts(interfaceFonts);
  // Not waited for, yet loaded now, so that an ad card can be made offline.
  useFonts(otherBrandFonts);
  const ready = !useIsRestoring() && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(seller)" />
        </Stack.Protected>
        <Stack.Screen name="sign-in" />
      </Stack>
      {signedIn && <JobAnnouncer />}
      {signedIn && <SignedInExtras />}
    </>
  );
}
