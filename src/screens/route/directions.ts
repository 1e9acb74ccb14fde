import { estimateLeg, type StartPoint } from '@hallway/core';

import type { Directions } from '../../lib/mapApps';

/** Transit for a leg that is too far to walk, and walking otherwise. */
export function getLegDirections(origin: StartPoint, destination: StartPoint): Directions {
  const mode = estimateLeg(origin, destination).isTooFar ? 'transit' : 'walking';
  return { origin, destination, mode };
}
