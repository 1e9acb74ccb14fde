import type { DeviceState } from '../../dev/fakes/deviceState';
import type { SceneDriver } from './sceneDriver';

/** One screen or sheet in one state, and the way to reach it. */
export interface Scene {
  /** `area/screen-state`: the test's title and the path of its pictures. */
  name: string;
  /** `visitor` has the demo data and `newVisitor` has none. Omitted for a guest. */
  account?: 'visitor' | 'newVisitor' | 'editor';
  deviceState?: Partial<DeviceState>;
  /** API paths that never get a response. */
  pendingPaths?: RegExp;
  /** API paths that get a 500 response. */
  failingPaths?: RegExp;
  /** The steps from Home. */
  open?: (app: SceneDriver) => Promise<unknown>;
  /** Visible once the scene is reached. Omitted for a skeleton. */
  expectedText?: string | RegExp;
  /** Also captured in a tall viewport, which shows the content below the fold. */
  isLong?: boolean;
  /** Checked by the accessibility test. At least one scene of each screen and sheet is. */
  isAudited?: boolean;
}

/** The requests that load a signed-in user's lists. */
export const USER_DATA_PATHS = /^\/(saved|follows|routes|feed)$/;

export const OFFLINE = { isConnected: false };

/** The demo exhibition that has a 120-character title and 12 artists. */
export const LONG_TITLE_PREFIX = 'Everything We Carried';
