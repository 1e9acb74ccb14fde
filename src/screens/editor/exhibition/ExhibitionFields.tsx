import { MAX_NAME_LENGTH } from '@hallway/core';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { EditorExhibition, Hall } from '../../../api/types';
import { FormField } from '../form/FormField';
import { FormTextField } from '../form/FormTextField';
import { ArtistsInput } from './ArtistsInput';
import { DateFields } from './DateFields';
import { TITLE_REQUIRED_MESSAGE, validateArtists, validateHall } from './exhibitionRules';
import { ExhibitionScheduleFields } from './ExhibitionScheduleFields';
import type { ExhibitionValues } from './exhibitionValues';
import { HallPicker } from './HallPicker';
import { PublishInput } from './PublishInput';
import { useSelectedHall } from './useSelectedHall';
import { VisitorFields } from './VisitorFields';

interface ExhibitionFieldsProps {
  form: UseFormReturn<ExhibitionValues>;
  savedExhibition: EditorExhibition | undefined;
  initialHall: Hall | undefined;
}

export function ExhibitionFields({ form, savedExhibition, initialHall }: ExhibitionFieldsProps) {
  const { control, trigger } = form;
  const { hall, setFallbackHall } = useSelectedHall(control, initialHall);

  // The hall's rule reads its record, which changes outside the form when its pin is placed.
  useEffect(() => {
    if (hall) void trigger('hallId');
  }, [hall, trigger]);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        requiredMessage={TITLE_REQUIRED_MESSAGE}
      />
      <FormField
        control={control}
        name="hallId"
        validate={(hallId, { published }) => validateHall(hallId, hall, published)}
        render={({ error, onChange }) => (
          <HallPicker
            hall={hall}
            error={error}
            onSelect={(selectedHall) => {
              setFallbackHall(selectedHall);
              onChange(selectedHall.id);
            }}
          />
        )}
      />
      <FormField
        control={control}
        name="artists"
        validate={validateArtists}
        render={(input) => <ArtistsInput {...input} />}
      />
      <DateFields form={form} />
      <FormField
        control={control}
        name="published"
        deps={['hallId']}
        render={(input) => (
          <PublishInput
            {...input}
            control={control}
            hall={hall}
            savedExhibition={savedExhibition}
          />
        )}
      />
      <VisitorFields control={control} exhibitionId={savedExhibition?.id} />
      <ExhibitionScheduleFields control={control} hall={hall} />
    </>
  );
}
