import {
  MAX_DISTRICT_RADIUS_METERS,
  MAX_DISTRICT_ZOOM,
  MIN_DISTRICT_RADIUS_METERS,
  MIN_DISTRICT_ZOOM,
} from '@hallway/core';
import type { Control } from 'react-hook-form';

import { formatDistance } from '../../../lib/format';
import { FormField } from '../form/FormField';
import { StepperInput } from '../form/StepperInput';
import type { DistrictValues } from './districtValues';

const ZOOM_STEP = 0.5;

function getRadiusStep(radiusMeters: number): number {
  return radiusMeters <= 2000 ? 100 : 500;
}

export function DistrictSizeFields({ control }: { control: Control<DistrictValues> }) {
  return (
    <>
      <FormField
        control={control}
        name="radiusMeters"
        render={(input) => (
          <StepperInput
            {...input}
            icon="radius-outline"
            label="Radius"
            hint="Exhibitions inside the circle count toward this district."
            text={formatDistance(input.value)}
            min={MIN_DISTRICT_RADIUS_METERS}
            max={MAX_DISTRICT_RADIUS_METERS}
            step={getRadiusStep(input.value)}
          />
        )}
      />
      <FormField
        control={control}
        name="zoom"
        render={(input) => (
          <StepperInput
            {...input}
            icon="magnify-plus-outline"
            label="Map zoom"
            hint="How close the map opens for visitors: 12 is a city, 16 a few blocks."
            text={input.value.toFixed(1)}
            min={MIN_DISTRICT_ZOOM}
            max={MAX_DISTRICT_ZOOM}
            step={ZOOM_STEP}
          />
        )}
      />
    </>
  );
}
