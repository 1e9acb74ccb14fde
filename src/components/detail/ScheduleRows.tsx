import type { HallSchedule } from '@hallway/core';

import { formatShortDate } from '../../lib/dates';
import { formatHours } from '../../lib/format';
import {
  formatClosures,
  groupWeeklyHours,
  listSpecialHours,
  type Period,
} from '../../lib/openingHours';
import { DividedList } from '../Card';
import { DetailRow } from '../DetailRow';

interface ScheduleRowsProps {
  schedule: HallSchedule;
  /** Closed dates and special hours outside it are left out. */
  period: Period;
  today: string;
}

/** Rows for a `CardList`: weekly hours, special hours and closures. */
export function ScheduleRows({ schedule, period, today }: ScheduleRowsProps) {
  const closures = formatClosures(schedule, period, today);
  return (
    <DividedList>
      {groupWeeklyHours(schedule.weeklyHours).map(({ days, hours }) => (
        <DetailRow key={days} icon="clock-outline" label={days} value={formatHours(hours)} />
      ))}
      {listSpecialHours(schedule, period).map(({ date, hours }) => (
        <DetailRow
          key={date}
          icon="calendar-star-outline"
          label={`Special hours, ${formatShortDate(date, today)}`}
          value={formatHours(hours)}
        />
      ))}
      {closures !== null && (
        <DetailRow icon="calendar-remove-outline" label="Closed" value={closures} />
      )}
    </DividedList>
  );
}
