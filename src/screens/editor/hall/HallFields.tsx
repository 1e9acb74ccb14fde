import {
  getDistanceMeters,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  validateWebUrl,
} from '@hallway/core';
import { type Control, type UseFormReturn, useWatch } from 'react-hook-form';

import type { GeocodeResult } from '../../../api/types';
import { FormField } from '../form/FormField';
import { FormSection } from '../form/FormSection';
import { FormTextField, URL_INPUT_PROPS } from '../form/FormTextField';
import { usePinPlacement } from '../pin/usePinPlacement';
import { HallLocationFields } from './HallLocationFields';
import { HallScheduleFields } from './HallScheduleFields';
import type { HallValues } from './hallValues';
import { TimeZoneInput } from './TimeZoneInput';

/** Within this distance of a geocoding result, the pin is shown as having the result's zone. */
const SAME_TIME_ZONE_METERS = 20_000;

export function HallFields({ form }: { form: UseFormReturn<HallValues> }) {
  const { control } = form;
  const placement = usePinPlacement({
    getCoordinates: () => form.getValues('coordinates'),
    setCoordinates: (coordinates) =>
      form.setValue('coordinates', coordinates, { shouldDirty: true, shouldValidate: true }),
  });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        requiredMessage="Enter the hall’s name"
      />
      <HallLocationFields form={form} placement={placement} />
      <HallScheduleFields control={control} />
      <FormSection title="Details">
        <TimeZoneField control={control} locatedResult={placement.appliedResult} />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          placeholder="Optional"
          inputMode="tel"
          maxLength={MAX_PHONE_LENGTH}
        />
        <FormTextField
          {...URL_INPUT_PROPS}
          control={control}
          name="websiteUrl"
          label="Website"
          validate={validateWebUrl}
        />
        <FormTextField
          multiline
          control={control}
          name="description"
          label="Description"
          placeholder="What kind of place is it?"
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
      </FormSection>
    </>
  );
}

interface TimeZoneFieldProps {
  control: Control<HallValues>;
  locatedResult: GeocodeResult | null;
}

function TimeZoneField({ control, locatedResult }: TimeZoneFieldProps) {
  const coordinates = useWatch({ control, name: 'coordinates' });
  const isNearResult =
    coordinates &&
    locatedResult &&
    getDistanceMeters(coordinates, locatedResult) < SAME_TIME_ZONE_METERS;
  return (
    <FormField
      control={control}
      name="timeZone"
      render={(input) => (
        <TimeZoneInput
          {...input}
          locatedTimeZone={isNearResult ? locatedResult.timeZone : undefined}
        />
      )}
    />
  );
}
