import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { type Phone, PHONE_SIZE } from '../chromium/phone.ts';

/** Longer than any of the app's transitions. */
const ANIMATION_MS = 400;

export const THEMES = ['light', 'dark'] as const;

export interface PictureOptions {
  folder: string;
  width: number;
  /** Without it, both. */
  theme?: (typeof THEMES)[number];
  /** Grows the phone until all that scrolls is in the picture. */
  tall: boolean;
}

function heightOutOfView(page: Page): Promise<number> {
  return page.evaluate(() =>
    [...document.querySelectorAll('div')]
      .filter(box => /auto|scroll/.test(getComputedStyle(box).overflowY))
      .reduce(
        (most, box) => Math.max(most, box.scrollHeight - box.clientHeight),
        0,
      ),
  );
}

export async function takePictures(
  phone: Phone,
  name: string,
  { folder, width, theme, tall }: PictureOptions,
): Promise<void> {
  const { page } = phone;
  const { height } = PHONE_SIZE;
  await phone.settled();
  if (tall) {
    const more = await heightOutOfView(page);
    await page.setViewportSize({ width, height: height + more });
  }
  for (const colorScheme of theme ? [theme] : THEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_MS);
    await phone.settled();
    const path = join(folder, `${name}-${colorScheme}.png`);
    await page.screenshot({ path });
    console.log(path);
  }
  await page.setViewportSize({ width, height });
}
