import axe from 'axe-core';
import type { Locator, Page } from 'playwright-core';
import { expect, vi } from 'vitest';

const PATIENCE = { timeout: 15_000, interval: 50 };

/** A matcher that waits for the page, and on failure says what it shows. */
function eventually(
  wording: string,
  holds: (locator: Locator, wanted?: string | RegExp) => Promise<boolean>,
) {
  return async function (locator: Locator, wanted?: string | RegExp) {
    const goal = !this.isNot;
    const check = async () => (await holds(locator, wanted)) === goal;
    const isMet = await vi.waitUntil(check, PATIENCE).catch(() => false);
    const shown = isMet ? '' : await locator.page().innerText('body');
    return {
      pass: isMet ? goal : await holds(locator, wanted),
      message: () =>
        `Expected ${locator} ${goal ? '' : 'not '}to ${wording} ${wanted ?? ''}\nThe screen says:\n${shown}`,
    };
  };
}

/** Checks every rule of axe-core, or only those named. */
async function toBeAccessible(page: Page, runOnly?: string[]) {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ runOnly, resultTypes: ['violations'] })})`,
  );
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ nodes }) => nodes)
    .map(({ html, failureSummary }) => `${html}\n${failureSummary}`);
  return { pass: faults.length === 0, message: () => faults.join('\n\n') };
}

expect.extend({
  toBeAccessible,
  toBeVisible: eventually('be visible', locator => locator.isVisible()),
  toBeDisabled: eventually('be disabled', locator => locator.isDisabled()),
  toBeChecked: eventually('be checked', locator => locator.isChecked()),
  toContainText: eventually('contain', (locator, hasText) =>
    locator.filter({ hasText }).isVisible(),
  ),
});
