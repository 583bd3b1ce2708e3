import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer, goOffline, refusal, renderInApp } from '@/testing/harness';
import { aProject, PROJECT_ID, someCredits } from '@/testing/records';
import { router } from '@/testing/router';

import { HomeScreen } from './home-screen';

jest.mock('expo-router', () => require('@/testing/router'));

const page = (...projects) => ({ projects, nextCursor: null });

test('a new seller sees the prompt and ten credits', async () => {
  fakeServer({ 'GET /projects': page(), 'GET /credits': someCredits() });
  renderInApp(<HomeScreen />);
  expect(await screen.findByText('Photograph your first product')).toBeOnTheScreen();
  expect(await screen.findByText('10 credits')).toBeOnTheScreen();
});

test('a failed load can be retried, and what loaded still opens offline', async () => {
  const routes = { 'GET /projects': refusal(503, 'busy', 'The server is busy.') };
  fakeServer(routes);
  renderInApp(<HomeScreen />);
  await screen.findByText('The server is busy.');
  routes['GET /projects'] = page(aProject());
  fireEvent.press(screen.getByText('Retry'));
  await screen.findByText('Linen tote');

  goOffline();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Linen tote'));
  expect(router.push).toHaveBeenCalledWith(`/product/${PROJECT_ID}`);
});
