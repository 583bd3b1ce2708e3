import { execa } from 'execa';
import { chromium, type Browser, type BrowserContext } from 'playwright-core';

/** A name that only this browser resolves, to loopback. Unlike 127.0.0.1 it is not a secure origin. */
export const LAN_HOST = 'shop-computer.test';

export async function launchChromium(): Promise<Browser> {
  const { stdout: executablePath } = await execa`which chromium`;
  return chromium.launch({
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      // Any other name fails here, so a stray request is recorded and never leaves the machine.
      `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
    ],
  });
}

export async function newPhone(browser: Browser, baseURL: string): Promise<BrowserContext> {
  const phone = await browser.newContext({
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write', 'camera'],
    // Drawn without a GPU, the looping borders would take the cores that the models need.
    reducedMotion: 'reduce',
  });
  phone.setDefaultTimeout(60_000);
  return phone;
}
