import { mkdir } from 'node:fs/promises';

import type { Browser } from 'playwright-core';
import { expect, test as plainTest } from 'vitest';

import { launchChromium, newPhone } from './browser';
import { Seller } from './seller';
import { allSwitchesOff, startStandIn, type StandIn } from './stand-in';

const FAILURE_PICTURES = '.cache/e2e';

interface Fixtures {
  server: StandIn;
  browser: Browser;
  /** A new account on a fresh install, signed in and looking at Home. */
  seller: Seller;
}

export const test = plainTest.extend<Fixtures>({
  server: [
    async ({}, provide) => {
      const server = await startStandIn();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  browser: [
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],

  async seller({ server, browser, task }, provide) {
    await server.flip(allSwitchesOff);
    const phone = await newPhone(browser, server.url);
    const seller = await Seller.signIn(phone, server.url);
    await provide(seller);

    if (task.result?.state === 'fail') {
      await mkdir(FAILURE_PICTURES, { recursive: true });
      await seller.page.screenshot({
        path: `${FAILURE_PICTURES}/${task.name.replace(/\W+/g, '-')}.png`,
      });
    }
    await phone.close();
    // Held of every test, and so of every screen that the suite visits.
    const elsewhere = seller.requested.filter(
      (url) => /^(http|ws)/.test(url) && !url.startsWith(server.url),
    );
    expect(elsewhere, 'requests to a third party').toEqual([]);
    expect(seller.crashes, 'uncaught errors').toEqual([]);
  },
});
