import { SECOND } from '@noonwatt/core/time';
import type { Switches } from '../demo/panel-state.ts';
import type { SimulatedGateway } from '../simulator/gateway.ts';
import { House } from '../simulator/house.ts';
import type { Installation } from '../simulator/installation.ts';
import { FULL_SUN_W_A_KWP } from '../simulator/models/panels.ts';
import { runGateway } from '../simulator/run-gateway.ts';
import {
  connectGateway,
  type GatewayLogin,
} from '../simulator/simulated-site.ts';

const ACK_DELAY_MS = { prompt: 0, slow: 8 * SECOND, late: 40 * SECOND };
const SHARE_OF_FULL_SUN = { weather: undefined, sun: 1, cloud: 0.02 };

/** The simulated gateways that run in real time, and the switches on them. */
export class Fleet {
  switches: Switches = {
    sky: 'weather',
    acknowledgements: 'prompt',
    carPluggedIn: true,
    chargerFault: false,
    stopSending: false,
    airplaneMode: false,
  };
  private readonly gateways: SimulatedGateway<Installation>[] = [];

  constructor(private readonly serverUrl: string) {}

  run(login: GatewayLogin, house: Installation): void {
    const server = { url: this.serverUrl, clock: Date };
    const gateway = connectGateway(server, login, house);
    this.gateways.push(gateway);
    this.applySwitches(gateway);
    runGateway(gateway, logRefusal);
  }

  async setSwitches(change: Partial<Switches>): Promise<void> {
    this.switches = { ...this.switches, ...change };
    for (const gateway of this.gateways) {
      this.applySwitches(gateway);
      await gateway.reportNow().catch(logRefusal);
    }
  }

  private applySwitches(gateway: SimulatedGateway<Installation>): void {
    const { sky, carPluggedIn, chargerFault } = this.switches;
    gateway.linkUp = !this.switches.stopSending;
    gateway.ackDelayMs = ACK_DELAY_MS[this.switches.acknowledgements];
    if (!(gateway.house instanceof House)) return;

    const { spec, forced, charger } = gateway.house;
    const share = SHARE_OF_FULL_SUN[sky];
    if (spec.pvKwp > 0) {
      forced.solarW = share && share * spec.pvKwp * FULL_SUN_W_A_KWP;
    }
    if (!charger) return;
    charger.hasFault = chargerFault;
    if (!carPluggedIn) charger.unplug();
    else if (!charger.isPluggedIn) charger.plugIn();
  }
}

function logRefusal(error: unknown): void {
  console.error(`A simulated gateway was refused: ${String(error)}`);
}
