import { MAX_NAME_LENGTH } from '@hallway/core';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useGetDistrictsQuery } from '../../../api/catalogApi';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FormTextField } from '../form/FormTextField';
import type { HallValues } from './hallValues';
import { getRegionSuggestions } from './regionSuggestions';

export function RegionField({ form }: { form: UseFormReturn<HallValues> }) {
  const { control, setValue } = form;
  const [region, coordinates] = useWatch({ control, name: ['region', 'coordinates'] });
  const { data: districts = [] } = useGetDistrictsQuery({});
  const suggestions = getRegionSuggestions(districts, region, coordinates);
  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="region"
        label="Region"
        placeholder="The neighborhood, as visitors call it"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        requiredMessage="Enter a region"
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((label) => (
            <Chip
              key={label}
              label={label}
              aria-label={`Use region ${label}`}
              onPress={() => setValue('region', label, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
