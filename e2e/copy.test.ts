import { expect } from 'vitest';

import { listingParts } from '#contract';

import { LAN_HOST, newPhone } from './support/browser';
import { test } from './support/fixtures';
import { Seller } from './support/seller';

test('the brand and facts shape the cards, which can be edited and rewritten', async ({
  seller,
  server,
}) => {
  await seller.addProduct();
  await seller.openFromMenu('Brand memory');
  await seller.type('Brand name', 'Fernleaf');
  await seller.tap('Warm', 'checkbox');
  await seller.tap('Save');
  await seller.sees('Saved');

  await seller.openProject('Hand wash', 'Copy');
  await seller.tap('More facts');
  await seller.type(/Product name|Which model/, '  Morning Dew No. 7 ');
  await seller.tap('Amazon', 'radio');
  const { copyResults } = await seller.settled(await seller.startJob());
  const written = (type) => copyResults.find((card) => card.type === type).text;
  expect(written('description')).toContain('Morning Dew No. 7');
  expect(copyResults.map(({ text }) => text).join()).toContain('Fernleaf');

  await seller.tap('Copy title');
  expect(await seller.clipboard()).toBe(listingParts(written('marketplace')).title);

  const card = seller.page.getByTestId('card-x');
  const shown = () => card.getByTestId('card-text').innerText();
  await seller.tap('Edit X');
  await seller.type('Your X text', 'My own words');
  await seller.tap('Save');
  await seller.sees('Edited by you');

  await server.flip({ failJobs: true });
  await seller.tap('Regenerate', 'button', card);
  await seller.sees('Your 1 credit was refunded.');
  expect(await shown()).toBe('My own words');

  await server.flip({ failJobs: false });
  await seller.tap('Steer X');
  await seller.tap('Plainer');
  await seller.sees('Version 2 of 2');
  expect([written('x'), 'My own words']).not.toContain(await shown());
  await seller.tap('Previous version');
  expect(await shown()).toBe('My own words');
  expect(await seller.balance()).toBe(8);
});

test('signing in and copying work over plain http, as on a shop network', async ({
  server,
  browser,
}) => {
  const phone = await newPhone(browser, server.url.replace('127.0.0.1', LAN_HOST));
  const seller = await Seller.signIn(phone, server.url);
  expect(await seller.page.evaluate(() => isSecureContext)).toBe(false);
  await seller.addProduct();
  await seller.openProject('Hand wash', 'Copy');
  const { copyResults } = await seller.settled(await seller.startJob());
  await seller.tap('Copy all');

  // Only a secure page may read the clipboard back.
  await seller.page.goto(`${server.url}/health`);
  const copied = await seller.clipboard();
  for (const { text } of copyResults) expect(copied).toContain(text);

  await seller.page.goto('/settings');
  await seller.tap(/^Recovery code/);
  await seller.tap('Get a recovery code');
  await seller.tap('Copy the code');
  const code = await seller.page.getByTestId('recovery-code').innerText();
  await seller.page.goto(`${server.url}/health`);
  expect(await seller.clipboard()).toBe(code);
  await phone.close();
});
