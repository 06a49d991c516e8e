import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const FEATURES_OFF = [
  // For each new page, these take longer to load than the app does.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's own, so it repeats what matters of that.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Takes `CHROMIUM_PATH`, else a Chromium on the PATH, else an installed Chrome. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    which.sync('chromium', { nothrow: true }) ||
    which.sync('chromium-browser', { nothrow: true });

  return chromium.launch({
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      `--disable-features=${FEATURES_OFF.join()}`,
    ],
  });
}
