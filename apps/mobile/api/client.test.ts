import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { Image } from 'expo-image';
import { z } from 'zod';

import { beginSession, deviceCredential, useSession } from '@/store/session';
import { fakeServer, refusal, signIn, timedOut, unreachable } from '@/testing/harness';
import { aUser } from '@/testing/records';

import { http, request } from './client';
import { probeServer } from './connection';
import './offline-cache';
import { queryClient } from './query-client';

beforeEach(signIn);

test('sends the token and gives up after 15 seconds', async () => {
  const calls = fakeServer({ 'GET /credits': timedOut });
  await expect(http.get('/credits')).rejects.toThrow('The server is taking too long to answer.');
  expect(calls[0].headers.Authorization).toBe('Bearer token');
  expect(http.defaults.timeout).toBe(15_000);
  expect(onlineManager.isOnline()).toBe(true);
});

test('a 401 signs out and empties the caches, but keeps the credential', async () => {
  const credential = deviceCredential();
  queryClient.setQueryData(['projects'], []);
  fakeServer({ 'GET /projects': refusal(401, 'unauthorized', 'Sign in again.') });
  await expect(http.get('/projects')).rejects.toThrow('Sign in again.');

  expect(useSession.getState().token).toBeNull();
  expect(queryClient.getQueryData(['projects'])).toBeUndefined();
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(deviceCredential()).toBe(credential);
  expect(credential).toMatch(/^[0-9a-f]{64}$/);
});

test('a late 401 for an earlier token leaves the new session alone', async () => {
  fakeServer({
    'GET /projects': () => {
      beginSession({ token: 'newer', user: aUser() });
      return refusal(401, 'unauthorized', 'Sign in again.');
    },
  });
  await expect(http.get('/projects')).rejects.toThrow();
  expect(useSession.getState().token).toBe('newer');
});

test('is offline from a failed request until the server answers again', async () => {
  fakeServer({ 'GET /projects': unreachable });
  await expect(http.get('/projects')).rejects.toThrow("You're offline.");
  expect(onlineManager.isOnline()).toBe(false);

  jest.spyOn(axios, 'get').mockResolvedValueOnce({ status: 200 });
  await probeServer();
  expect(onlineManager.isOnline()).toBe(true);
});

test('refuses a reply of the wrong shape in plain words', async () => {
  fakeServer({ 'GET /credits': '<html>Hotel wifi</html>' });
  await expect(request(z.object({}), { url: '/credits' })).rejects.toThrow("can't read");
});
