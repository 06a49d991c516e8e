import type { Browser } from 'playwright-core';
import type { TestServer } from '../harness/index.ts';
import type { SimulatedGateway } from '../simulator/gateway.ts';
import { REPORT_INTERVAL_MS } from '../simulator/installation.ts';
import {
  pairSimulatedSite,
  passTime,
  type SimulatedSite,
  type SiteChoices,
} from '../simulator/simulated-site.ts';
import type { SiteSpec } from '../simulator/site-spec.ts';
import { HOME } from '../simulator/sites.ts';
import { launchChromium } from './launch-chromium.ts';
import { Phone, type PhoneOptions } from './phone.ts';
import { serveWebApp, type WebApp } from './web-build.ts';

/** A server, simulated gateways and phones, all on the server's moved clock. */
export class Stage {
  readonly gateways = new Set<SimulatedGateway>();
  private readonly phones: Phone[] = [];

  private constructor(
    readonly server: TestServer,
    private readonly webApp: WebApp,
    private readonly browser: Browser,
  ) {}

  /** The server stays the caller's to stop. */
  static async start(server: TestServer): Promise<Stage> {
    const webApp = await serveWebApp(server.url);
    return new Stage(server, webApp, await launchChromium());
  }

  /** A paired site that has reported once, and reports as time passes. */
  async addSite(
    spec: SiteSpec = HOME,
    choices?: SiteChoices,
  ): Promise<SimulatedSite> {
    const site = await pairSimulatedSite(this.server, spec, choices);
    this.gateways.add(site.gateway);
    return site;
  }

  async openPhone(options: PhoneOptions = {}): Promise<Phone> {
    const phone = await Phone.open(this.browser, this.webApp.url, {
      now: this.server.clock.now(),
      ...options,
    });
    this.phones.push(phone);
    return phone;
  }

  /**
   * Lets time pass: gateways report and obey, the server's jobs run, and at the
   * end each phone's due timers fire. With 0, only what is waiting is done.
   */
  async pass(durationMs = REPORT_INTERVAL_MS): Promise<void> {
    const { phones } = this;
    // A phone that ran on could start a call, which the jump would then time out.
    await Promise.all(phones.map(phone => phone.stopClock()));
    await passTime(this.server, [...this.gateways], durationMs);
    await Promise.all(phones.map(phone => phone.restartClockAfter(durationMs)));
  }

  /** Gives the console faults of the phones that it closed. */
  async closePhones(): Promise<string[]> {
    const phones = this.phones.splice(0);
    await Promise.all(phones.map(phone => phone.page.close()));
    return phones.flatMap(phone => phone.consoleFaults);
  }

  async stop(): Promise<void> {
    await this.browser.close();
    await this.webApp.close();
  }
}
