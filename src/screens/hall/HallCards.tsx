import { getHallHours } from '@hallway/core';

import type { PlacedHall } from '../../api/types';
import { CardList } from '../../components/Card';
import { AddressRow } from '../../components/detail/AddressRow';
import { ScheduleRows } from '../../components/detail/ScheduleRows';
import { useHallDirections } from '../../components/detail/useHallDirections';
import { DetailRow } from '../../components/DetailRow';
import { useLocalNow } from '../../hooks/useNow';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatDuration } from '../../lib/format';
import { formatDayHours } from '../../lib/openingHours';
import { buildPhoneUrl, formatWebsiteHost } from './contactLinks';

export function SummaryCard({ hall }: { hall: PlacedHall }) {
  const today = useLocalNow(hall.timeZone).date;
  const { openDirections, mapAppSheet } = useHallDirections(hall);
  return (
    <>
      <CardList>
        <DetailRow
          icon="clock-outline"
          label="Today"
          value={formatDayHours(getHallHours(hall, today))}
        />
        <AddressRow address={hall.address} />
        <DetailRow
          icon="navigation-variant-outline"
          label="Open in map app"
          onPress={openDirections}
        />
      </CardList>
      {mapAppSheet}
    </>
  );
}

export function HoursCard({ hall }: { hall: PlacedHall }) {
  const today = useLocalNow(hall.timeZone).date;
  return (
    <CardList>
      <ScheduleRows schedule={hall} period={{ startDate: today }} today={today} />
      {hall.lastAdmissionMinutes > 0 && (
        <DetailRow
          icon="door-open"
          label="Last entry"
          value={`${formatDuration(hall.lastAdmissionMinutes)} before closing`}
        />
      )}
    </CardList>
  );
}

export function ContactCard({ hall: { phone, websiteUrl } }: { hall: PlacedHall }) {
  const openUrl = useOpenUrl();
  return (
    <CardList>
      {phone !== null && (
        <DetailRow
          icon="phone-outline"
          label="Phone"
          value={phone}
          onPress={() => openUrl(buildPhoneUrl(phone))}
        />
      )}
      {websiteUrl !== null && (
        <DetailRow
          icon="web"
          label="Website"
          value={formatWebsiteHost(websiteUrl)}
          actionIcon="open-in-new"
          onPress={() => openUrl(websiteUrl)}
        />
      )}
    </CardList>
  );
}
