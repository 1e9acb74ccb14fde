import type { HallSchedule } from '@hallway/core';

import type { Exhibition } from '../../api/types';
import { CardList } from '../../components/Card';
import { AddressRow } from '../../components/detail/AddressRow';
import { ScheduleRows } from '../../components/detail/ScheduleRows';
import { DetailRow } from '../../components/DetailRow';
import { useOpenUrl } from '../../hooks/useOpenUrl';

function getSchedule({ hall, hoursOverride, extraClosedDates }: Exhibition): HallSchedule {
  return {
    weeklyHours: hoursOverride ?? hall.weeklyHours,
    closedDates: [...hall.closedDates, ...extraClosedDates],
    specialHours: hall.specialHours,
  };
}

/** What a visit needs: hours, closures, admission, booking and the address. */
export function VisitCard({ exhibition, today }: { exhibition: Exhibition; today: string }) {
  const openUrl = useOpenUrl();
  const { startDate, endDate, admissionText, bookingUrl, isReservationRequired } = exhibition;
  const remainingPeriod = { startDate: startDate > today ? startDate : today, endDate };
  return (
    <CardList>
      <ScheduleRows schedule={getSchedule(exhibition)} period={remainingPeriod} today={today} />
      {admissionText !== null && (
        <DetailRow icon="ticket-outline" label="Admission" value={admissionText} />
      )}
      {isReservationRequired && (
        <DetailRow icon="calendar-check-outline" label="Reservation" value="Required" />
      )}
      {bookingUrl !== null && (
        <DetailRow
          icon="web"
          label="Booking"
          value="Book a visit"
          actionIcon="open-in-new"
          onPress={() => openUrl(bookingUrl)}
        />
      )}
      <AddressRow address={exhibition.hall.address} />
    </CardList>
  );
}
