import type { FileReadings } from '@noonwatt/core/energy';
import type { Instant } from '@noonwatt/core/time';
import type { TestServer, TestUser } from '../harness/index.ts';
import type { Replay } from '../simulator/replay.ts';
import type {
  GatewayLogin,
  SimulatedSite,
} from '../simulator/simulated-site.ts';
import type { DemoRole, SampleSite } from './sample-data.ts';

/** A site that the demo finds again at each start. */
export interface RegisteredSite {
  siteId: string;
  owner: TestUser;
  gatewayLogin: GatewayLogin;
  /** Paired at this start, so that it still needs seeding. */
  isNew: boolean;
  /** When its gateway was last heard before this start. Null for a new site. */
  lastSeenAt: Instant | null;
}

export type DemoSite = RegisteredSite & SampleSite & SimulatedSite;

export interface ReplayedSite extends RegisteredSite {
  fileName: string;
  house: Replay;
  /** The file's rows, already moved, that have passed since `lastSeenAt`. */
  past: FileReadings;
}

/** What a seed works with. Seeds run at every start, on what the last one left. */
export interface Demo {
  /** Its clock stands at the present, and its jobs run only when asked. */
  server: TestServer;
  users: Record<DemoRole, TestUser>;
  /** Each has just reported once, with its car plugged in. */
  sites: DemoSite[];
  newSites: DemoSite[];
  replayed?: ReplayedSite;
}
