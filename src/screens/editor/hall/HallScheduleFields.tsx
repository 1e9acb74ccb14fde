import {
  MAX_LAST_ADMISSION_MINUTES,
  validateSpecialHours,
  validateWeeklyHours,
} from '@hallway/core';
import { type Control, useWatch } from 'react-hook-form';

import { FormField } from '../form/FormField';
import { FormSection } from '../form/FormSection';
import { StepperInput } from '../form/StepperInput';
import { ClosedDatesInput } from '../schedule/ClosedDatesInput';
import { validateClosedDates } from '../schedule/dateRanges';
import { SpecialHoursInput } from '../schedule/SpecialHoursInput';
import { getTemplateHours } from '../schedule/weeklyHours';
import { WeeklyHoursInput } from '../schedule/WeeklyHoursInput';
import type { HallValues } from './hallValues';

const LAST_ADMISSION_STEP_MINUTES = 5;

export function HallScheduleFields({ control }: { control: Control<HallValues> }) {
  const [weeklyHours, closedDates, timeZone] = useWatch({
    control,
    name: ['weeklyHours', 'closedDates', 'timeZone'],
  });
  return (
    <>
      <FormField
        control={control}
        name="weeklyHours"
        validate={validateWeeklyHours}
        render={(input) => <WeeklyHoursInput {...input} />}
      />
      <FormField
        control={control}
        name="lastAdmissionMinutes"
        render={(input) => (
          <StepperInput
            {...input}
            icon="door-closed"
            label="Last admission"
            hint="How long before closing the door shuts."
            text={`${input.value} min`}
            min={0}
            max={MAX_LAST_ADMISSION_MINUTES}
            step={LAST_ADMISSION_STEP_MINUTES}
          />
        )}
      />
      <FormSection title="Exceptions">
        <FormField
          control={control}
          name="closedDates"
          validate={validateClosedDates}
          render={(input) => (
            <ClosedDatesInput {...input} label="Closed dates" timeZone={timeZone ?? undefined} />
          )}
        />
        <FormField
          control={control}
          name="specialHours"
          validate={validateSpecialHours}
          render={(input) => (
            <SpecialHoursInput
              {...input}
              initialHours={getTemplateHours(weeklyHours)}
              closedDates={closedDates}
            />
          )}
        />
      </FormSection>
    </>
  );
}
