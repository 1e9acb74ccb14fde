import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Exhibition } from '../../api/types';
import { Chip, ChipGroup } from '../../components/Chip';
import { formatCount } from '../../lib/format';

const COLLAPSED_ARTIST_COUNT = 3;

/** The artists and the hall. A large group is collapsed, which keeps the hours in view. */
export function CreditChips({ exhibition: { artists, hall } }: { exhibition: Exhibition }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = artists.length - COLLAPSED_ARTIST_COUNT;
  const isCollapsed = !isExpanded && hiddenCount > 1;
  const visibleArtists = isCollapsed ? artists.slice(0, COLLAPSED_ARTIST_COUNT) : artists;
  return (
    <ChipGroup>
      {visibleArtists.map(({ id, name }) => (
        <Chip
          key={id}
          icon="palette-outline"
          label={name}
          aria-label={`${name}, artist`}
          onPress={() => navigation.navigate('Artist', { artistId: id })}
        />
      ))}
      {isCollapsed && (
        <Chip
          label={formatCount(hiddenCount, 'more artist')}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Chip
        icon="bank-outline"
        label={hall.name}
        aria-label={`${hall.name}, hall`}
        onPress={() => navigation.navigate('Hall', { hallId: hall.id })}
      />
    </ChipGroup>
  );
}
