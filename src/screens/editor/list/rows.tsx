import type { Artist, District, Hall } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { formatDistance } from '../../../lib/format';
import { RecordRow, type RecordRowProps } from './RecordRow';

type RowProps = Pick<RecordRowProps, 'isSelected' | 'role' | 'onPress'>;

const AVATAR_SIZE = 44;

export function HallRow({ hall, ...props }: RowProps & { hall: Hall }) {
  return (
    <RecordRow
      title={hall.name}
      subtitle={`${hall.region} · ${hall.address}`}
      warning={hall.lat === null ? 'No pin' : undefined}
      leading={<Avatar name={hall.name} icon="bank-outline" size={AVATAR_SIZE} />}
      {...props}
    />
  );
}

export function ArtistRow({ artist, ...props }: RowProps & { artist: Artist }) {
  return (
    <RecordRow
      title={artist.name}
      subtitle={artist.bio || 'no biography yet'}
      leading={<Avatar name={artist.name} size={AVATAR_SIZE} />}
      {...props}
    />
  );
}

export function DistrictRow({ district, ...props }: RowProps & { district: District }) {
  return (
    <RecordRow
      title={district.label}
      subtitle={`${district.city} · ${formatDistance(district.radiusMeters)} radius`}
      leading={<Avatar name={district.label} icon="map-marker-radius-outline" size={AVATAR_SIZE} />}
      {...props}
    />
  );
}
