import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Plugin } from 'vite';
import { LOGINS, PLACES } from '../demo/sample-data.ts';
import {
  PANEL_API_PATH,
  type PanelState,
  switchesSchema,
} from '../demo/panel-state.ts';
import type { RunningDemo } from './real-time.ts';

const MAILS_SHOWN = 6;

async function answer(
  request: IncomingMessage,
  { fleet, spares, mail }: RunningDemo,
): Promise<PanelState> {
  if (request.method === 'PATCH') {
    await fleet.setSwitches(
      switchesSchema.partial().parse(await json(request)),
    );
  }
  return {
    logins: Object.values(LOGINS),
    spareGateways: spares.offers,
    postcodes: PLACES.map(({ postcode, name }) => `${postcode} (${name})`),
    mails: mail.mails.slice(-MAILS_SHOWN).reverse(),
    switches: fleet.switches,
  };
}

/** Serves the panel's state, and in airplane mode hangs up on the app's calls. */
export function panelPlugin(starting: Promise<RunningDemo>): Plugin {
  return {
    name: 'noonwatt-panel',
    configureServer({ middlewares }) {
      middlewares.use(PANEL_API_PATH, (request, response, fail) => {
        starting
          .then(demo => answer(request, demo))
          .then(state => response.end(JSON.stringify(state)), fail);
      });
      middlewares.use('/v1', (request, _response, next) => {
        starting.then(({ fleet }) => {
          if (fleet.switches.airplaneMode) request.socket.destroy();
          else next();
        }, next);
      });
    },
  };
}
