import {
  addDays,
  type ExhibitionSchedule,
  formatTime,
  getAvailability,
  type Hours,
  MAX_CLOSED_DATES,
  parseTime,
  STATUS_LABELS,
  WEEKDAYS,
} from '@hallway/core';

import type { Exhibition } from '../../api/types';
import { formatDate, formatShortDate, type LocalDateTime } from '../../lib/dates';
import { formatHours } from '../../lib/format';
import { getStatusTag } from '../../lib/statusTags';
import type { Tone } from '../../theme/colors';

/** Bounds the search in a long exhibition whose hall has no open weekday. */
const MAX_SEARCH_DAYS = MAX_CLOSED_DATES + WEEKDAYS.length;

export interface DayAnswer {
  tone: Tone;
  text: string;
}

/** The first open date after `date`. */
export function findNextOpenDate(exhibition: ExhibitionSchedule, date: string): string | null {
  const firstDate = date < exhibition.startDate ? exhibition.startDate : addDays(date, 1);
  for (let dayOffset = 0; dayOffset < MAX_SEARCH_DAYS; dayOffset += 1) {
    const candidateDate = addDays(firstDate, dayOffset);
    if (candidateDate > exhibition.endDate) {
      return null;
    }
    if (getAvailability(exhibition, candidateDate).status === 'open') {
      return candidateDate;
    }
  }
  return null;
}

function formatVisitingHours(hours: Hours, lastAdmissionMinutes: number): string {
  if (lastAdmissionMinutes === 0) {
    return formatHours(hours);
  }
  const [openingMinutes, closingMinutes] = [parseTime(hours[0]), parseTime(hours[1])];
  const lastEntryTime = formatTime(Math.max(closingMinutes - lastAdmissionMinutes, openingMinutes));
  return `${formatHours(hours)} · last entry ${lastEntryTime}`;
}

/** Answers "Open on `date`?". When a visit is not possible, it names the next date that is. */
export function getDayAnswer(
  exhibition: Exhibition,
  date: string,
  hallNow: LocalDateTime,
): DayAnswer {
  const { status, hours } = getAvailability(exhibition, date);
  const { label, tone } = getStatusTag(exhibition, date, hallNow);
  if (hours && tone === 'positive') {
    const visitingHours = formatVisitingHours(hours, exhibition.hall.lastAdmissionMinutes);
    return { tone, text: `Yes, ${visitingHours}` };
  }
  if (status === 'ended') {
    const lastDay = formatShortDate(exhibition.endDate, hallNow.date);
    return { tone, text: `${STATUS_LABELS.ended} · last day ${lastDay}` };
  }
  const nextOpenDate = findNextOpenDate(exhibition, date);
  if (nextOpenDate === null) {
    return { tone: 'warning', text: `${label} · no open days left` };
  }
  const prefix = status === 'notYetOpened' ? 'opens' : 'next open';
  return { tone: 'warning', text: `${label} · ${prefix} ${formatDate(nextOpenDate)}` };
}
