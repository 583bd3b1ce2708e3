import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { Refusal } from '#contract';

import { createReceiptChecker, receiptSettingsSchema } from '.';
import { madeUpApple } from './testing/made-up-apple';
import { madeUpPlay } from './testing/made-up-play';

const seller = 'a3bb189e-8bf9-4888-9912-ace4e6543002';
const stranger = '00000000-0000-4000-8000-000000000000';
const folder = mkdtempSync(join(tmpdir(), 'receipts-'));
const apple = madeUpApple(join(folder, 'apple'));

const playPurchase = (purchaseState, changes = {}) => ({
  purchaseStateContext: { purchaseState },
  productLineItem: [{ productId: 'credits_60', productOfferDetails: { quantity: 2 } }],
  obfuscatedExternalAccountId: seller,
  ...changes,
});
const play = await madeUpPlay(join(folder, 'play.json'), {
  paid: playPurchase('PURCHASED'),
  pending: playPurchase('PENDING'),
  cancelled: playPurchase('CANCELLED'),
  theirs: playPurchase('PURCHASED', { obfuscatedExternalAccountId: stranger }),
  trial: playPurchase('PURCHASED', { testPurchaseContext: { fopType: 'TEST' } }),
  outage: 503,
});

function checker(more = {}, standIn = false) {
  const settings = receiptSettingsSchema.parse({
    APP_STORE_BUNDLE_ID: 'example.shop',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ROOT_CERTIFICATE: apple.rootPath,
    PLAY_PACKAGE_NAME: 'example.shop',
    PLAY_SERVICE_ACCOUNT: join(folder, 'play.json'),
    PLAY_API_URL: play.url,
    ...more,
  });
  const check = createReceiptChecker(settings, { standIn });
  return (store, receipt) => check({ store, receipt }, seller);
}

const appleReceipt = (changes = {}, signer = apple) =>
  signer.sign({
    transactionId: '2000001',
    bundleId: 'example.shop',
    productId: 'credits_20',
    type: 'Consumable',
    environment: 'Production',
    appAccountToken: seller.toUpperCase(),
    signedDate: Date.now(),
    ...changes,
  });

afterAll(async () => {
  await play.close();
  rmSync(folder, { recursive: true });
});

describe('App Store receipts', () => {
  it('grants the pack of a signed transaction', async () => {
    expect(await checker()('appStore', await appleReceipt())).toMatchObject({
      transactionId: 'appStore:2000001',
      credits: 20,
    });
  });

  it.each([
    [{ bundleId: 'example.other' }, 'invalid_receipt'],
    [{ productId: 'credits_9999' }, 'invalid_receipt'],
    [{ type: 'Non-Consumable' }, 'invalid_receipt'],
    [{ revocationDate: 1 }, 'invalid_receipt'],
    [{ environment: 'Xcode' }, 'invalid_receipt'],
    [{ environment: 'Sandbox' }, 'sandbox_purchase'],
    [{ appAccountToken: stranger }, 'other_account'],
  ])('refuses %o', async (changes, code) => {
    const receipt = await appleReceipt(changes);
    await expect(checker()('appStore', receipt)).rejects.toMatchObject({ code });
  });

  it('refuses a chain under another root, and text that is no receipt', async () => {
    const forged = await appleReceipt({}, madeUpApple(join(folder, 'forger')));
    await expect(checker()('appStore', forged)).rejects.toThrow(Refusal);
    await expect(checker()('appStore', 'credits_20:1')).rejects.toThrow(Refusal);
  });

  it('takes a sandbox purchase when the operator allows it', async () => {
    const check = checker({ ACCEPT_SANDBOX_PURCHASES: 'true' });
    const receipt = await appleReceipt({ environment: 'Sandbox' });
    expect(await check('appStore', receipt)).toMatchObject({ credits: 20, sandbox: true });
  });
});

describe('Google Play receipts', () => {
  it('grants by quantity, and consumes only when settled', async () => {
    const checked = await checker()('play', 'paid');
    expect(checked).toMatchObject({ transactionId: 'play:paid', credits: 120 });
    expect(play.consumed).toEqual([]);
    await checked.settle();
    expect(play.consumed).toEqual(['products/credits_60/tokens/paid:consume']);
  });

  it.each([
    ['pending', 'purchase_pending'],
    ['cancelled', 'invalid_receipt'],
    ['unknown', 'invalid_receipt'],
    ['paid?again', 'invalid_receipt'],
    ['theirs', 'other_account'],
    ['trial', 'sandbox_purchase'],
  ])('refuses the token %s', async (token, code) => {
    await expect(checker()('play', token)).rejects.toMatchObject({ code });
  });

  it('does not take an outage for a refusal, so that the app tries again', async () => {
    await expect(checker()('play', 'outage')).rejects.not.toBeInstanceOf(Refusal);
  });
});

it('takes a fake receipt only in the stand-in', async () => {
  expect(await checker({}, true)('local', 'credits_20:1')).toMatchObject({ credits: 20 });
  await expect(checker()('local', 'credits_20:1')).rejects.toThrow(Refusal);
});

it('names a store setting that is missing or unreadable', () => {
  const wrong = (env) => receiptSettingsSchema.safeParse(env).error.issues[0].path;
  expect(wrong({ PLAY_PACKAGE_NAME: 'example.shop' })).toEqual(['PLAY_SERVICE_ACCOUNT']);
  expect(wrong({ APP_STORE_ROOT_CERTIFICATE: folder })).toEqual(['APP_STORE_ROOT_CERTIFICATE']);
});
