import { MINUTE } from '@noonwatt/core/time';
import type { Browser } from 'playwright-core';
import type { TestServer } from '../harness/index.ts';
import type { SimulatedGateway } from '../simulator/gateway.ts';
import { REPORT_INTERVAL_MS } from '../simulator/installation.ts';
import {
  pairSimulatedSite,
  type SimulatedSite,
  type SiteChoices,
} from '../simulator/simulated-site.ts';
import type { SiteSpec } from '../simulator/site-spec.ts';
import { HOME } from '../simulator/sites.ts';
import { launchChromium } from './launch-chromium.ts';
import { Phone, type PhoneOptions } from './phone.ts';
import { serveWebApp, type WebApp } from './web-build.ts';

/** Longer stretches pass a minute at a time, which still keeps a site online. */
const FINE_STEPS_UP_TO_MS = 5 * MINUTE;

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
    const { clock } = this.server;
    const stepMs =
      durationMs > FINE_STEPS_UP_TO_MS ? MINUTE : REPORT_INTERVAL_MS;
    const end = clock.now() + durationMs;

    for (const phone of this.phones) await phone.settled();
    do {
      clock.set(Math.min(end, clock.now() + stepMs));
      await this.playRound();
    } while (clock.now() < end);
    for (const phone of this.phones) {
      // A jump while a call is under way would set off its time-out.
      await phone.settled();
      await phone.page.clock.fastForward(durationMs);
      await phone.settled();
    }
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

  private async playRound(): Promise<void> {
    const gateways = [...this.gateways];
    await Promise.all(gateways.map(gateway => gateway.reportNow()));
    await this.server.settled();
    await this.server.runJobs();
    await Promise.all(gateways.map(gateway => gateway.listen(0)));
    await this.server.settled();
  }
}
