import type { Phone } from '../chromium/phone.ts';
import type { Stage } from '../chromium/stage.ts';
import type { DemoRole, DemoSiteKey } from '../demo/sample-data.ts';
import type { Demo, DemoSite } from '../demo/demo.ts';

export interface SceneProps {
  phone: Phone;
  stage: Stage;
  site: DemoSite;
  users: Demo['users'];
  /** Saves the screen as it is now, in each theme. */
  shoot(name: string): Promise<void>;
}

/** A walk through some screens, from a fresh launch on the demo's data. */
export interface Scene {
  /** Who holds the phone. Without it, the site's owner. */
  as?: DemoRole | 'visitor';
  /** Whose dashboard opens. Without it, the home's. */
  site?: DemoSiteKey;
  play(props: SceneProps): Promise<void>;
}

/** Scenes share one server, so each undoes what a later one would mind. */
export type Scenes = Record<string, Scene>;
