import type { LocationService } from '../../src/services/location';

/** Registers hooks that give each test fake timers and stop its watches afterward. */
export function setUpLocationWatches() {
  const stopFunctions: (() => void)[] = [];

  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
  });

  afterEach(() => {
    stopFunctions.splice(0).forEach((stopWatch) => stopWatch());
    jest.useRealTimers();
  });

  return async function startWatch(service: LocationService) {
    const listener = jest.fn();
    const stopWatch = service.watchPosition(listener);
    stopFunctions.push(stopWatch);
    await jest.advanceTimersByTimeAsync(0);
    return { listener, stopWatch };
  };
}
