import axe from 'axe-core';
import type { Page } from 'playwright-core';

const LEAST_TARGET = 44;

/** Run in the page: controls too small for a thumb, and words that reach past the screen's side. */
const MISFITS = `(() => {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.offsetParent && !element.closest('[aria-hidden=true]'),
    );
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const small = shown('button, input, textarea, [aria-checked], [role=tab]').filter(
    ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < ${LEAST_TARGET},
  );
  const cutOff = shown('[dir=auto]').filter(
    (text) => text.getBoundingClientRect().right > innerWidth && !scrollsSideways(text),
  );
  return [
    ...small.map((control) => 'too small: ' + control.ariaLabel),
    ...cutOff.map((text) => 'cut off: ' + text.textContent),
  ];
})()`;

/** What is wrong with the screen on show for a screen reader, weak eyes or a thumb. */
export async function audit(page: Page): Promise<string[]> {
  await page.evaluate(`void (window.axe ?? eval(${JSON.stringify(axe.source)}))`);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'] })`,
  );
  const breaches = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  return [...breaches, ...(await page.evaluate<string[]>(MISFITS))];
}
