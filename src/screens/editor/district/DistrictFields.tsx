import {
  type Coordinates,
  getBoundsAround,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
} from '@hallway/core';
import { useMemo } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { GeocodeResult } from '../../../api/types';
import { createCircleOverlay } from '../../../lib/circleOverlay';
import { useTheme } from '../../../theme/theme';
import { FormField, type InputProps } from '../form/FormField';
import { FormTextField } from '../form/FormTextField';
import { LocateButton } from '../pin/LocateButton';
import { PinInput } from '../pin/PinInput';
import type { PinMapProps } from '../pin/PinMap';
import { type PinPlacement, usePinPlacement } from '../pin/usePinPlacement';
import { DistrictSizeFields } from './DistrictSizeFields';
import type { DistrictValues } from './districtValues';

const CIRCLE_PADDING = { top: 24, right: 24, bottom: 24, left: 24 };

export function DistrictFields({ form }: { form: UseFormReturn<DistrictValues> }) {
  const { control } = form;
  const radiusMeters = useWatch({ control, name: 'radiusMeters' });
  const placement = usePinPlacement({
    getCoordinates: () => form.getValues('center'),
    setCoordinates: (center) =>
      form.setValue('center', center, { shouldDirty: true, shouldValidate: true }),
  });
  const locateDistrict = async () => {
    const address = form.getValues(['label', 'city']).join(', ').slice(0, MAX_ADDRESS_LENGTH);
    if (await form.trigger(['label', 'city'])) await placement.locateAddress(address);
  };

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        requiredMessage="Enter the district’s name"
      />
      <FormTextField
        control={control}
        name="city"
        label="City"
        autoCapitalize="words"
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        requiredMessage="Enter a city"
        onSubmitEditing={() => void locateDistrict()}
        trailing={
          <LocateButton isLocating={placement.isLocating} onPress={() => void locateDistrict()} />
        }
      />
      <FormField
        control={control}
        name="center"
        validate={(center) => (center ? null : 'Place the pin at the district’s center')}
        render={(input) => (
          <CenterInput {...input} placement={placement} radiusMeters={radiusMeters} />
        )}
      />
      <DistrictSizeFields control={control} />
    </>
  );
}

function getMatchNotice({ precision }: GeocodeResult): PinMapProps['notice'] {
  return precision === 'city'
    ? { label: 'Matched the city only. Drag the pin to the district.', tone: 'warning' }
    : { label: `Matched the ${precision}.`, tone: 'positive' };
}

interface CenterInputProps extends InputProps<Coordinates | null> {
  placement: PinPlacement;
  radiusMeters: number;
}

function CenterInput({ radiusMeters, ...props }: CenterInputProps) {
  const { colors } = useTheme();
  const { lat, lng } = props.value ?? {};
  // Memoized on the numbers: the form clones its values, and a new camera object moves the map.
  const circle = useMemo(() => {
    if (lat === undefined || lng === undefined) return null;
    return {
      camera: { bounds: getBoundsAround({ lat, lng }, radiusMeters), padding: CIRCLE_PADDING },
      overlays: [createCircleOverlay({ lat, lng }, radiusMeters, colors.primary)],
    };
  }, [lat, lng, radiusMeters, colors.primary]);
  return <PinInput {...props} {...circle} getMatchNotice={getMatchNotice} />;
}
