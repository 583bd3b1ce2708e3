import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SignedInExtras } from '@/components/layout/signed-in-extras';
import { localBilling } from '@/purchases/local-billing';
import { redeemPending } from '@/purchases/redeem';
import { openBuySheet } from '@/store/buy-sheet';
import { fakeServer, refusal, renderInApp } from '@/testing/harness';
import { aUser, someCredits } from '@/testing/records';

jest.mock('expo-router', () => require('@/testing/router'));

afterEach(() => AsyncStorage.clear());

function openSheet(routes = {}) {
  const calls = fakeServer({
    'GET /info': { standIn: true, films: true, largerModel: false, costs: {} },
    'GET /account': { user: aUser(), hasRecoveryCode: false, lastLook: null },
    'GET /credits': someCredits(3),
    'POST /account/recovery-code': { recoveryCode: 'ABCD-EFGH' },
    'POST /credits/verify': { balance: 23 },
    ...routes,
  });
  renderInApp(<SignedInExtras />);
  act(() => openBuySheet(8));
  return () => calls.filter(({ route }) => route === 'POST /credits/verify');
}

test('a recovery code is offered before the first purchase', async () => {
  const verified = openSheet();
  await screen.findByText(/This needs 8 credits and you have 3/);
  fireEvent.press(await screen.findByText('20 credits'));
  fireEvent.press(screen.getByText('Get a recovery code'));
  await screen.findByText('ABCD-EFGH');
  expect(verified()).toEqual([]);

  fireEvent.press(screen.getByText('I have kept it'));
  await screen.findByText('20 credits added');
  expect(verified()[0].body).toEqual({
    store: 'local',
    receipt: expect.stringMatching(/^credits_20:/),
  });
  expect(await localBilling(aUser().id).pending()).toEqual([]);
});

test('a purchase that the server failed to check is tried again with the same receipt', async () => {
  const replies = [refusal(503, 'store_down', 'The store is down.'), { balance: 23 }];
  const verified = openSheet({ 'POST /credits/verify': () => replies.shift() });
  fireEvent.press(await screen.findByText('20 credits'));
  fireEvent.press(screen.getByText('Buy without one'));

  await waitFor(() => expect(verified()).toHaveLength(2));
  expect(verified()[1].body).toEqual(verified()[0].body);
  await screen.findByText('Your purchased credits have arrived');
});

test('a refused receipt is kept, and does not hold up the next', async () => {
  const billing = localBilling('seller');
  const refused = await billing.buy('credits_20');
  await billing.buy('credits_60');
  fakeServer({
    'POST /credits/verify': ({ body }) =>
      body.receipt === refused.receipt
        ? refusal(422, 'other_account', 'Not yours.')
        : { balance: 70 },
  });

  expect(await redeemPending(billing)).toEqual({ redeemed: 1, refused: 1 });
  expect(await billing.pending()).toEqual([refused]);
  expect(await localBilling('another seller').pending()).toEqual([]);
});
