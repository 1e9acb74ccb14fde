import { MAX_ADDRESS_LENGTH } from '@hallway/core';
import type { UseFormReturn } from 'react-hook-form';

import type { GeocodeResult } from '../../../api/types';
import { FormField } from '../form/FormField';
import { FormTextField } from '../form/FormTextField';
import { LocateButton } from '../pin/LocateButton';
import { PinInput } from '../pin/PinInput';
import type { PinMapProps } from '../pin/PinMap';
import type { PinPlacement } from '../pin/usePinPlacement';
import type { HallValues } from './hallValues';
import { RegionField } from './RegionField';

interface HallLocationFieldsProps {
  form: UseFormReturn<HallValues>;
  placement: PinPlacement;
}

function getMatchNotice({ precision }: GeocodeResult): PinMapProps['notice'] {
  return precision === 'address'
    ? { label: 'Matched the exact address.', tone: 'positive' }
    : { label: `Matched the ${precision} only. Drag the pin to the door.`, tone: 'warning' };
}

export function HallLocationFields({ form, placement }: HallLocationFieldsProps) {
  const { control } = form;
  const locateHall = async () => {
    if (await form.trigger('address')) await placement.locateAddress(form.getValues('address'));
  };
  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street, district, city"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_ADDRESS_LENGTH}
        requiredMessage="Enter an address"
        onSubmitEditing={() => void locateHall()}
        trailing={
          <LocateButton isLocating={placement.isLocating} onPress={() => void locateHall()} />
        }
      />
      <FormField
        control={control}
        name="coordinates"
        render={(input) => (
          <PinInput {...input} isRemovable placement={placement} getMatchNotice={getMatchNotice} />
        )}
      />
      <RegionField form={form} />
    </>
  );
}
