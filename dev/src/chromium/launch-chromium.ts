import { type Browser, chromium } from 'playwright-core';
import which from 'which';

/** Takes `CHROMIUM_PATH`, else a Chromium on the PATH, else an installed Chrome. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    which.sync('chromium', { nothrow: true }) ||
    which.sync('chromium-browser', { nothrow: true });

  return chromium.launch({
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}
