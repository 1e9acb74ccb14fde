import {
  type ExhibitionSchedule,
  getAvailability,
  getDayDifference,
  type Hours,
  parseTime,
  STATUS_LABELS,
} from '@hallway/core';

import type { Tone } from '../theme/colors';
import type { LocalDateTime } from './dates';
import { formatHours } from './format';

export interface StatusTag {
  label: string;
  tone: Tone;
}

const ENDING_SOON_DAYS = 7;

/** The status on `date`. When that is the hall's current date, it also reflects the time of day. */
export function getStatusTag(
  exhibition: ExhibitionSchedule & { hall: { lastAdmissionMinutes: number } },
  date: string,
  hallNow: LocalDateTime,
): StatusTag {
  const { status, hours } = getAvailability(exhibition, date);
  if (!hours) {
    return { label: STATUS_LABELS[status], tone: status === 'closed' ? 'warning' : 'neutral' };
  }
  const closedTag =
    date === hallNow.date &&
    getOutsideHoursTag(hours, exhibition.hall.lastAdmissionMinutes, hallNow.time);
  return closedTag || { label: `${STATUS_LABELS.open} ${formatHours(hours)}`, tone: 'positive' };
}

function getOutsideHoursTag(
  [openingTime, closingTime]: Hours,
  lastAdmissionMinutes: number,
  time: string,
): StatusTag | null {
  if (time < openingTime) {
    return { label: `Opens ${openingTime}`, tone: 'positive' };
  }
  if (time >= closingTime) {
    return { label: 'Closed now', tone: 'neutral' };
  }
  if (parseTime(time) > parseTime(closingTime) - lastAdmissionMinutes) {
    return { label: 'Last entry passed', tone: 'warning' };
  }
  return null;
}

/** A warning for an exhibition whose last day is at most `ENDING_SOON_DAYS` after `today`. */
export function getEndingTag(endDate: string, today: string): StatusTag | null {
  const remainingDays = getDayDifference(today, endDate);
  if (remainingDays < 0 || remainingDays > ENDING_SOON_DAYS) {
    return null;
  }
  const label = ['Ends today', 'Ends tomorrow'][remainingDays];
  return { label: label ?? `Ends in ${String(remainingDays)} days`, tone: 'warning' };
}
