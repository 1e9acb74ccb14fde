import { StyleSheet, View } from 'react-native';

import type { DistrictWithCount } from '../api/types';
import type { CityDistricts } from '../lib/districts';
import { formatCount } from '../lib/format';
import { Chip, ChipGroup } from './Chip';
import { Text } from './Text';

interface DistrictChipsProps {
  cities: CityDistricts<DistrictWithCount>[];
  onSelect: (district: DistrictWithCount) => void;
}

export function DistrictChips({ cities, onSelect }: DistrictChipsProps) {
  return (
    <View style={styles.cities}>
      {cities.map(({ city, districts }) => (
        <View key={city} style={styles.city}>
          <Text variant="meta" color="primary">
            {city.toLowerCase()}
          </Text>
          <ChipGroup>
            {districts.map((district) => (
              <Chip
                key={district.id}
                label={district.label}
                count={district.exhibitionCount}
                aria-label={`${district.label}, ${formatCount(district.exhibitionCount, 'exhibition')}`}
                onPress={() => {
                  onSelect(district);
                }}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cities: { gap: 14 },
  city: { gap: 8 },
});
