import type { Coordinates } from '@hallway/core';

export interface Position extends Coordinates {
  accuracyMeters: number;
}

export type LocationUpdate =
  | { status: 'available'; position: Position; isApproximate: boolean }
  | { status: 'denied' }
  | { status: 'timedOut' };

export interface LocationService {
  /**
   * Reports updates until the returned function is called. Shows the system's permission prompt
   * if the user has not answered it yet, and pauses while the app is in the background.
   */
  watchPosition: (listener: (update: LocationUpdate) => void) => () => void;
  openSettings: () => Promise<void>;
}
