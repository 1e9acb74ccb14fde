import { validateWeeklyHours, type WeeklyHours } from '@hallway/core';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Hall } from '../../../api/types';
import { Card } from '../../../components/Card';
import { FormField, type InputProps } from '../form/FormField';
import { FormSection } from '../form/FormSection';
import { ToggleRow } from '../form/ToggleRow';
import { ClosedDatesInput } from '../schedule/ClosedDatesInput';
import { validateClosedDates } from '../schedule/dateRanges';
import { createWeeklyHours, DEFAULT_HOURS } from '../schedule/weeklyHours';
import { WeeklyHoursInput } from '../schedule/WeeklyHoursInput';
import type { ExhibitionValues } from './exhibitionValues';

interface ExhibitionScheduleFieldsProps {
  control: Control<ExhibitionValues>;
  hall: Hall | undefined;
}

export function ExhibitionScheduleFields({ control, hall }: ExhibitionScheduleFieldsProps) {
  return (
    <FormSection title="Exceptions" meta="optional">
      <FormField
        control={control}
        name="extraClosedDates"
        validate={validateClosedDates}
        render={(input) => (
          <ClosedDatesInput
            {...input}
            label="Extra closed dates"
            hint="The hall’s own closed dates always apply."
            timeZone={hall?.timeZone}
          />
        )}
      />
      <FormField
        control={control}
        name="hoursOverride"
        validate={(weeklyHours) => weeklyHours && validateWeeklyHours(weeklyHours)}
        render={(input) => <HoursOverrideInput {...input} hall={hall} />}
      />
    </FormSection>
  );
}

type HoursOverrideInputProps = InputProps<WeeklyHours | null> & { hall: Hall | undefined };

function HoursOverrideInput({ value, error, hall, onChange }: HoursOverrideInputProps) {
  const hallHours = hall?.weeklyHours ?? createWeeklyHours(DEFAULT_HOURS);
  return (
    <View style={styles.input}>
      <Card>
        <ToggleRow
          icon="clock-edit-outline"
          label="Its own opening hours"
          description={
            value ? 'These replace the hall’s whole week.' : 'It follows the hall’s hours.'
          }
          value={value !== null}
          onChange={(isOverridden) => onChange(isOverridden ? hallHours : null)}
        />
      </Card>
      {value && <WeeklyHoursInput value={value} error={error} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: 12 },
});
