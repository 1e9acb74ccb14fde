import { MAX_ADMISSION_TEXT_LENGTH, MAX_DESCRIPTION_LENGTH, validateWebUrl } from '@hallway/core';
import type { Control } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { FormField } from '../form/FormField';
import { FormSection } from '../form/FormSection';
import { FormTextField, URL_INPUT_PROPS } from '../form/FormTextField';
import { ToggleRow } from '../form/ToggleRow';
import type { ExhibitionValues } from './exhibitionValues';
import { PosterField } from './PosterField';

interface VisitorFieldsProps {
  control: Control<ExhibitionValues>;
  exhibitionId: string | undefined;
}

export function VisitorFields({ control, exhibitionId }: VisitorFieldsProps) {
  return (
    <FormSection title="For visitors" meta="optional">
      <PosterField control={control} exhibitionId={exhibitionId} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="What will they see?"
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <FormTextField
        control={control}
        name="admissionText"
        label="Admission"
        placeholder="Free, or the ticket prices"
        maxLength={MAX_ADMISSION_TEXT_LENGTH}
      />
      <FormTextField
        {...URL_INPUT_PROPS}
        control={control}
        name="bookingUrl"
        label="Booking link"
        validate={validateWebUrl}
      />
      <FormField
        control={control}
        name="isReservationRequired"
        render={({ value, onChange }) => (
          <Card>
            <ToggleRow
              icon="ticket-confirmation-outline"
              label="Reservation required"
              value={value}
              onChange={onChange}
            />
          </Card>
        )}
      />
    </FormSection>
  );
}
