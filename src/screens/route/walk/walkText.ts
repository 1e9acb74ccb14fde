import { getAvailability, STATUS_LABELS } from '@hallway/core';

import type { Exhibition } from '../../../api/types';
import { formatCount, formatDuration } from '../../../lib/format';
import type { StatusTag } from '../../../lib/statusTags';
import type { Tone } from '../../../theme/colors';
import type { WalkProgress } from './walkProgress';

/** Walking times are estimates, so a smaller difference from the plan means nothing. */
const DELAY_TOLERANCE_MINUTES = 5;

export function formatDelay(delayMinutes: number): string {
  if (Math.abs(delayMinutes) < DELAY_TOLERANCE_MINUTES) {
    return 'On time';
  }
  return `${formatDuration(Math.abs(delayMinutes))} ${delayMinutes > 0 ? 'behind' : 'ahead'}`;
}

/** `exhibitions` are the remaining stops. */
export function getPaceNotice(
  { delayMinutes, projection }: WalkProgress,
  exhibitions: readonly Exhibition[],
): { title: string; message: string; tone: Tone } {
  const title = formatDelay(delayMinutes);
  const [firstUnscheduledStop, ...otherUnscheduledStops] = projection.unscheduledStops;
  if (!firstUnscheduledStop) {
    const tone = delayMinutes >= DELAY_TOLERANCE_MINUTES ? 'warning' : 'positive';
    return { title, message: 'Every stop still fits.', tone };
  }
  const exhibition = exhibitions.find(({ id }) => id === firstUnscheduledStop.exhibitionId);
  const otherWarning =
    otherUnscheduledStops.length > 0
      ? ` ${formatCount(otherUnscheduledStops.length, 'more stop')} won’t fit.`
      : '';
  if (exhibition?.published === false) {
    const message = `“${exhibition.title}” was withdrawn.${otherWarning}`;
    return { title: STATUS_LABELS.unlisted, message, tone: 'error' };
  }
  const warning = `“${exhibition?.title ?? ''}” won’t fit. ${firstUnscheduledStop.reason}.`;
  return { title, message: warning + otherWarning, tone: 'error' };
}

/** The closing time is what matters to someone on the way. */
export function getClosingTag(exhibition: Exhibition, date: string, time: string): StatusTag {
  const { status, hours } = getAvailability(exhibition, date);
  if (!hours) {
    return { label: STATUS_LABELS[status], tone: 'warning' };
  }
  const [openingTime, closingTime] = hours;
  if (time >= closingTime) {
    return { label: `Closed at ${closingTime}`, tone: 'warning' };
  }
  const label =
    time < openingTime ? `Opens ${openingTime}, until ${closingTime}` : `Open until ${closingTime}`;
  return { label, tone: 'positive' };
}
