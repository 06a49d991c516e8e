import type { User } from '@noonwatt/core/contract';
import { type Instant, SECOND } from '@noonwatt/core/time';
import type {
  Browser,
  BrowserContextOptions,
  Locator,
  Page,
  Request,
} from 'playwright-core';
import type { PhoneEvents } from '../browser/phone-events.ts';
import {
  CACHE_BUSY_ATTRIBUTE,
  PREFERENCES_KEY,
  SESSION_KEY,
} from '../browser/storage-keys.ts';

export const PHONE_SIZE = { width: 390, height: 844 };
const PATIENCE_MS = 20 * SECOND;
/** A reply can lead to a render, and that to a further call. */
const QUIET_FRAMES = 3;
const API_REQUESTS = '**/v1/**';
const EXPECTED_NOISE = [
  // Chromium's own note of a refusal or a dead network, which the app handles.
  /^Failed to load resource: (net::|.* status of 4)/,
  // react-native-notifier always asks for a driver that only phones have.
  /^Animated: `useNativeDriver` is not supported/,
];

export interface PhoneOptions extends BrowserContextOptions {
  /** Who is signed in at the first launch. */
  user?: User & { token: string };
  /** The site that opens at the first launch. */
  siteId?: string;
  /** Where the page's clock starts. Without it, the clock is left alone. */
  now?: Instant;
}

/** The app in a phone-sized page with storage of its own. */
export class Phone {
  /** Warnings, errors and uncaught exceptions. There should be none. */
  readonly consoleFaults: string[] = [];
  private readonly requestsUnderWay = new Set<Request>();

  private constructor(readonly page: Page) {
    page.setDefaultTimeout(PATIENCE_MS);
    page.on('pageerror', error => this.consoleFaults.push(String(error.stack)));
    page.on('console', message => {
      const isFault = ['warning', 'error'].includes(message.type());
      const text = message.text();
      if (isFault && !EXPECTED_NOISE.some(noise => noise.test(text))) {
        this.consoleFaults.push(text);
      }
    });
    page.on('request', request => {
      if (request.isNavigationRequest()) this.requestsUnderWay.clear();
      if (request.url().includes('/v1/')) this.requestsUnderWay.add(request);
    });
    page.on('requestfinished', each => this.requestsUnderWay.delete(each));
    page.on('requestfailed', each => this.requestsUnderWay.delete(each));
  }

  static async open(
    browser: Browser,
    url: string,
    { user, siteId, now, ...contextOptions }: PhoneOptions,
  ): Promise<Phone> {
    const stored = {
      [PREFERENCES_KEY]: { siteId },
      ...(user && { [SESSION_KEY]: { token: user.token, user } }),
    };
    const localStorage = Object.entries(stored).map(([name, value]) => ({
      name,
      value: JSON.stringify(value),
    }));
    const page = await browser.newPage({
      viewport: PHONE_SIZE,
      locale: 'en-GB',
      // Far from every test site, so that a slip into the phone's zone shows.
      timezoneId: 'America/New_York',
      storageState: {
        cookies: [],
        origins: [{ origin: new URL(url).origin, localStorage }],
      },
      ...contextOptions,
    });
    const phone = new Phone(page);
    if (now !== undefined) await page.clock.install({ time: now });
    await page.goto(url);
    await phone.launched();
    return phone;
  }

  /** Text on the screen in front, not on those that lie beneath it. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** The topmost element with exactly this label. */
  labelled(label: string | RegExp): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .last();
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Taps, in turn, the topmost control with exactly each label or text. */
  async tap(...names: (string | RegExp)[]): Promise<void> {
    const { page } = this;
    for (const name of names) {
      await page
        .getByLabel(name, { exact: true })
        .or(page.getByText(name, { exact: true }))
        .filter({ visible: true })
        .last()
        .click();
      await this.settled();
    }
  }

  /** Types into fields, by their labels. */
  async fill(texts: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(texts)) {
      await this.labelled(label).fill(text);
    }
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.page.unroute(API_REQUESTS);
    if (isOn) await this.page.route(API_REQUESTS, route => route.abort());
  }

  /** A cold start, with whatever the app has stored. */
  async relaunch(): Promise<void> {
    await this.settled();
    await this.page.reload();
    await this.launched();
  }

  /** Opens a link, shows the camera a code, or delivers a push message. */
  async receive<Name extends keyof PhoneEvents>(
    name: Name,
    detail: PhoneEvents[Name],
  ): Promise<void> {
    const event: { name: string; detail: unknown } = { name, detail };
    await this.page.evaluate(
      sent => new BroadcastChannel(sent.name).postMessage(sent.detail),
      event,
    );
  }

  /** Resolves once every call has its reply, and the replies are drawn and saved. */
  async settled(): Promise<void> {
    const deadline = Date.now() + PATIENCE_MS;
    let quietFrames = 0;
    while (quietFrames < QUIET_FRAMES) {
      const underWay = await this.nextFrame();
      if (underWay && Date.now() > deadline) {
        throw new Error(`${underWay} hangs.`);
      }
      quietFrames = underWay ? 0 : quietFrames + 1;
    }
  }

  /** Holds the page's timers, and waits for the calls that they had started. */
  async stopClock(): Promise<void> {
    const { clock } = this.page;
    await this.settled();
    const now = await this.page.evaluate(() => Date.now());
    // A running clock would have passed `now` by the time it is told to pause there.
    await clock.setFixedTime(now);
    await clock.pauseAt(now);
    await clock.setSystemTime(now);
    await this.settled();
  }

  /** Moves the stopped clock on, fires each due timer once, and lets it run again. */
  async restartClockAfter(durationMs: number): Promise<void> {
    await this.page.clock.fastForward(durationMs);
    await this.page.clock.resume();
    await this.settled();
  }

  /** Says what was still under way after it, if anything was. */
  private async nextFrame(): Promise<string | undefined> {
    const isCacheBusy = await this.page.evaluate(async attribute => {
      const root = document.documentElement;
      // A real frame: `requestAnimationFrame` runs on the moved clock.
      await new Promise<void>(resolve => {
        const observer = new IntersectionObserver(() => {
          observer.disconnect();
          resolve();
        });
        observer.observe(root);
      });
      return root.hasAttribute(attribute);
    }, CACHE_BUSY_ATTRIBUTE);
    const [request] = this.requestsUnderWay;
    return isCacheBusy ? 'The file cache' : request?.url();
  }

  private async launched(): Promise<void> {
    await this.text(/\w/)
      .waitFor()
      .catch(cause => {
        const faults = this.consoleFaults.join('\n');
        throw new Error(`The app shows nothing.\n${faults}`, { cause });
      });
    await this.settled();
  }
}
