import { expect } from 'vitest';

import { audit } from './support/audit';
import { test } from './support/fixtures';
import { BOTTLE } from './support/seller';

const SMALL_PHONE = { width: 320, height: 568 };
const ABOVE_ITS_KEYBOARD = { width: 320, height: 308 };
const LONG_NAME = 'Lavendelblütenhandwaschseifenspender 300 ml';

test('every screen suits a small phone, a thumb and a screen reader', async ({ seller }) => {
  const { page } = seller;
  const check = async (title: string, landmark: string | RegExp, role = 'button') => {
    await seller.control(landmark, role).waitFor();
    await expect.poll(() => page.title()).toMatch(new RegExp(`^${title}`));
    expect.soft(await audit(page), title).toEqual([]);
  };
  const visit = async (button: string | RegExp, title: string, landmark = 'Generate') => {
    await seller.tap(button);
    await check(title, landmark);
    await seller.tap('Back');
  };
  await page.setViewportSize(SMALL_PHONE);

  await seller.pickFromGallery(BOTTLE);
  await check('Crop photo', 'Continue');
  await page.goBack();
  await check('New product', 'Take photo');
  await page.goForward();
  await seller.tap('Continue');
  await check('Name it', 'Create project');
  await seller.nameProduct(LONG_NAME);
  await check('Your project', 'The cut-out', 'img');

  await seller.tap(/^Studio,/);
  await seller.control('Concept', 'radio').press('Space');
  await check('Studio setup', 'Marble', 'radio');
  await seller.startJob();
  await check('Your image', 'Save');
  await seller.tap('Open project');

  await seller.tap(/^Copy,/);
  await check('Shop copy', 'Generate');
  await seller.startJob();
  await check('Shop copy', 'Copy all');
  await seller.tap('Back');
  await visit('Fix cut-out', 'Fix cut-out', 'Save cut-out');
  await visit(/^Campaign,/, 'New campaign');
  await visit(/^Grid video,/, 'Grid video');
  await visit(/^Pro video,/, 'Pro video');
  await visit(/^Ad creative,/, 'Ad creative', 'Export');
  await seller.tap('Back');
  await check('Your products', 'New product');

  await seller.openFromMenu('Catalogue');
  await seller.tap(/^Picture 1: Lavendel/, 'checkbox');
  await check('Brand catalogue', /^Continue/);
  await visit(/^Continue/, 'Brand catalogue', 'Create PDF');
  await seller.openFromMenu('Brand memory');
  await check('Brand memory', 'Add a colour');
  await seller.openFromMenu('Credits');
  await check('Your credits', /^20 credits/);
  await seller.openFromMenu('Settings');
  await check('Your settings', 'Sign out');
  await seller.tap('Sign out');
  await check('Ai Product Photo', 'Sign in');
});

test("an ad's field clears the keyboard, and the browser's Back asks before losing it", async ({
  seller,
}) => {
  const { page } = seller;
  const projectId = await seller.addProduct();
  await page.setViewportSize(SMALL_PHONE);
  await seller.openProject('Hand wash', 'Ad creative');
  await seller.type('Call to action', 'Buy it');

  await page.setViewportSize(ABOVE_ITS_KEYBOARD);
  const isUncovered = () =>
    seller.control('Call to action', 'textbox').evaluate((field) => {
      const { x, top, bottom } = field.getBoundingClientRect();
      return [top + 2, bottom - 2].every((y) => document.elementFromPoint(x + 20, y) === field);
    });
  await expect.poll(isUncovered).toBe(true);
  await page.setViewportSize(SMALL_PHONE);

  await page.goBack();
  await seller.tap('Keep editing');
  await expect.poll(() => page.url()).toMatch(/\/ad$/);
  await page.goBack();
  await seller.tap('Discard');
  await seller.control('Rename project').waitFor();
  await expect.poll(() => new URL(page.url()).pathname).toBe(`/product/${projectId}`);
});
