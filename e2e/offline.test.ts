import sharp from 'sharp';
import { expect } from 'vitest';

import { test } from './support/fixtures';

test('offline, cards are copied and an ad is exported, which joins its project later', async ({
  seller,
}) => {
  const projectId = await seller.addProduct();
  await seller.openProject('Hand wash', 'Copy');
  const { copyResults } = await seller.settled(await seller.startJob());
  await seller.control('Copy all').waitFor();
  await seller.tap('Back');

  await seller.page.context().setOffline(true);
  await seller.sees("You're offline.");
  await seller.tap(/^Copy,/);
  await seller.tap('Copy', 'button', seller.page.getByTestId('card-seoTitle'));
  expect(await seller.clipboard()).toBe(copyResults.find(({ type }) => type === 'seoTitle').text);
  expect(await seller.control('Regenerate').isDisabled()).toBe(true);
  await seller.tap('Details', 'tab');
  expect(await seller.control('Generate').isDisabled()).toBe(true);
  await seller.tap('Back');

  await seller.tap(/^Ad creative,/);
  await seller.type('Badge', '-30%');
  await seller.tap('Style', 'tab');
  await seller.tap('Oswald', 'radio');
  const madeOffline = await seller.download('Export');
  await seller.sees('1 ad card will join this project');

  // Closed while still offline, and opened again with a network.
  await seller.page.goto('about:blank');
  await seller.page.context().setOffline(false);
  await seller.openProject();
  await expect.poll(async () => (await seller.project(projectId)).assets.length).toBe(2);

  await seller.tap(/^Ad card/);
  await seller.tap('Edit card');
  expect(await seller.control('Badge', 'textbox').inputValue()).toBe('-30%');
  const madeAgain = await seller.download('Export');
  const pixels = ({ bytes }) => sharp(bytes).raw().toBuffer();
  expect((await pixels(madeOffline)).equals(await pixels(madeAgain))).toBe(true);
});

test('a purchase whose check was cut off is granted once at the next launch', async ({
  seller,
}) => {
  await seller.page.route('**/credits/verify', (route) => route.abort());
  await seller.openFromMenu('Credits');
  await seller.tap(/^20 credits/);
  await seller.tap('Buy without one');
  await seller.sees('Your purchase is kept');
  await seller.page.goto('about:blank');
  expect(await seller.balance()).toBe(10);

  await seller.page.unrouteAll();
  await seller.page.goto('/');
  await seller.control(/\b30 credits/).waitFor();
  expect((await seller.api('/credits')).transactions).toHaveLength(2);
});
