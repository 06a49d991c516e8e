import type { SiteSpec } from '../simulator/site-spec.ts';
import { BUSINESS, FLAT, HEAT_PUMP, HOME } from '../simulator/sites.ts';
import type { Login } from './panel-state.ts';

const login = (role: string, email: string): Login => ({
  role,
  email,
  password: 'noonwatt-demo',
});

export const LOGINS = {
  owner: login('Owner', 'owner@example.com'),
  member: login('Member', 'member@example.com'),
  manager: login('Business manager', 'manager@example.com'),
  newcomer: login('New user', 'new@example.com'),
};
export type DemoRole = keyof typeof LOGINS;

export type DemoSiteKey = 'home' | 'flat' | 'works' | 'shop';

export interface SampleSite {
  key: DemoSiteKey;
  name: string;
  ownedBy: DemoRole;
  spec: SiteSpec;
}

export const SITES: SampleSite[] = [
  { key: 'home', name: 'Linden House', ownedBy: 'owner', spec: HOME },
  { key: 'flat', name: 'City flat', ownedBy: 'owner', spec: FLAT },
  {
    key: 'works',
    // As long as a name may be.
    name: 'Harbour Packing and Cold Storage Works 2',
    ownedBy: 'manager',
    spec: BUSINESS,
  },
  {
    key: 'shop',
    name: 'Farm shop',
    ownedBy: 'manager',
    spec: {
      ...FLAT,
      seed: 4,
      type: 'business',
      pvKwp: 30,
      alwaysOnW: 1400,
      activeW: 4200,
      devices: [{ ...HEAT_PUMP, ratedW: 4000 }],
    },
  },
];

/** Belgian postcodes to try. */
export const PLACES = [
  { postcode: '1000', name: 'Brussels', lat: 50.85, lon: 4.35 },
  { postcode: '2000', name: 'Antwerp', lat: 51.22, lon: 4.4 },
  { postcode: '4000', name: 'Liège', lat: 50.63, lon: 5.57 },
  { postcode: '9000', name: 'Ghent', lat: 51.05, lon: 3.72 },
];
