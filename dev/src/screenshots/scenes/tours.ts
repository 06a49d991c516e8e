// The main screens again, for the sites and the network at the edges of what is usual.
import { MINUTE } from '@noonwatt/core/time';
import { HOME } from '../../simulator/sites.ts';
import type { SceneProps, Scenes } from '../scene.ts';

/** What to tap, from the Dashboard and in this order, by the picture that it leads to. */
const STOPS = {
  optimisation: ['Optimisation'],
  savings: ['Back', 'Savings'],
  history: ['Back', 'History'],
  charger: ['Charger'],
  devices: ['Devices'],
};

async function tour(name: string, { phone, shoot }: SceneProps): Promise<void> {
  for (const [stop, taps] of Object.entries(STOPS)) {
    await phone.tap(...taps);
    await shoot(`${name}-${stop}`);
  }
}

export const tourScenes: Scenes = {
  'tour-flat': {
    site: 'flat',
    async play(props) {
      await tour('tour-flat', props);
      await props.phone.tap('History', 'Compare');
      await props.shoot('tour-flat-compare');
    },
  },
  'tour-business': {
    site: 'works',
    play: props => tour('tour-business', props),
  },
  'tour-offline': {
    async play(props) {
      await props.phone.setAirplaneMode(true);
      await tour('tour-offline', props);
    },
  },
  'tour-new-site': {
    as: 'newcomer',
    async play(props) {
      const { phone, stage, shoot, users } = props;
      const owner = users.newcomer;
      const name = 'New house';
      const { siteId, gateway } = await stage.addSite(HOME, { owner, name });
      await phone.relaunch();
      await phone.tap(name);
      await shoot('tour-new-site-dashboard');
      await tour('tour-new-site', props);
      await stage.pass(2 * MINUTE);
      await phone.tap('History');
      await shoot('tour-new-site-first-minutes');
      await phone.tap('Compare');
      await shoot('tour-new-site-compare');

      stage.gateways.delete(gateway);
      await owner.api.deleteSite({ siteId });
    },
  },
};
