import type { StopOptions } from '@hallway/core';

export function getStopOptions(
  allStopOptions: readonly StopOptions[] | undefined,
  exhibitionId: string,
): StopOptions {
  return allStopOptions?.find((entry) => entry.exhibitionId === exhibitionId) ?? { exhibitionId };
}

/** Replaces the entry that has the same `exhibitionId`, or adds it. */
export function upsertStopOptions(
  allStopOptions: readonly StopOptions[] | undefined,
  stopOptions: StopOptions,
): StopOptions[] {
  const otherEntries = allStopOptions?.filter(
    ({ exhibitionId }) => exhibitionId !== stopOptions.exhibitionId,
  );
  return [...(otherEntries ?? []), stopOptions];
}

/** One label for each option that differs from the day's default. */
export function getStopOptionLabels({ isMustSee, entryTime, visitMinutes }: StopOptions): string[] {
  return [
    isMustSee ? 'Must see' : null,
    entryTime ? `Booked ${entryTime}` : null,
    visitMinutes ? `${visitMinutes} min` : null,
  ].filter((label) => label !== null);
}
