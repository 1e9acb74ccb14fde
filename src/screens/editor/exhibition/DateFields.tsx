import { addDays } from '@hallway/core';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/Chip';
import { formatCount } from '../../../lib/format';
import { FormField } from '../form/FormField';
import { DATE_PAIR_STYLES, DateInput } from '../schedule/DateInput';
import { validateEndDateField, validateStartDateField } from './exhibitionRules';
import type { ExhibitionValues } from './exhibitionValues';

const COMMON_WEEK_COUNTS = [2, 4, 6];
const DAYS_PER_WEEK = 7;

export function DateFields({ form }: { form: UseFormReturn<ExhibitionValues> }) {
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

  const setDuration = (weekCount: number) => {
    const lastDay = addDays(startDate, weekCount * DAYS_PER_WEEK - 1);
    form.setValue('endDate', lastDay, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <>
      <View style={DATE_PAIR_STYLES.row}>
        <FormField
          control={control}
          name="startDate"
          validate={validateStartDateField}
          deps={endDate ? ['endDate'] : undefined}
          style={DATE_PAIR_STYLES.column}
          render={(input) => <DateInput {...input} label="Start date" />}
        />
        <FormField
          control={control}
          name="endDate"
          validate={validateEndDateField}
          style={DATE_PAIR_STYLES.column}
          render={(input) => <DateInput {...input} label="End date" initialDate={startDate} />}
        />
      </View>
      {startDate !== '' && endDate < startDate && (
        <ChipGroup>
          {COMMON_WEEK_COUNTS.map((weekCount) => (
            <Chip
              key={weekCount}
              label={formatCount(weekCount, 'week')}
              aria-label={`End after ${formatCount(weekCount, 'week')}`}
              onPress={() => setDuration(weekCount)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
