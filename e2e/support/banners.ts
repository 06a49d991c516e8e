import type { Phone } from '@noonwatt/dev/chromium/phone';
import { expect } from './test.ts';

/** A banner can be gone before a slow tap has settled, so it is looked for meanwhile. */
export async function tapForBanner(phone: Phone, name: string, text: string) {
  await Promise.all([phone.tap(name), expect(phone.text(text)).toBeVisible()]);
}
