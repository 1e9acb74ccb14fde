import { skipToken } from '@reduxjs/toolkit/query';

import {
  useCreateHallMutation,
  useGetEditorHallQuery,
  useUpdateHallMutation,
} from '../../api/editorApi';
import type { Hall } from '../../api/types';
import type { StackScreenProps } from '../../navigation/types';
import { FormLayout } from './form/FormLayout';
import { RecordLoader, type RecordSource } from './form/RecordLoader';
import { useRecordForm } from './form/useRecordForm';
import { HallFields } from './hall/HallFields';
import { HALL_FORM, toHallInput } from './hall/hallValues';

export function HallFormScreen({ route, navigation }: StackScreenProps<'HallForm'>) {
  const { hallId, isForExhibition } = route.params ?? {};
  const query = useGetEditorHallQuery(hallId ?? skipToken);
  const returnToExhibition = (hall: Hall) => {
    navigation.popTo('ExhibitionForm', { createdHallId: hall.id }, { merge: true });
  };
  return (
    <RecordLoader noun={HALL_FORM.noun} query={query}>
      {(source) => (
        <HallForm {...source} onSaved={isForExhibition ? returnToExhibition : undefined} />
      )}
    </RecordLoader>
  );
}

function getSavedMessage({ name, lat }: Hall): string {
  return lat === null
    ? `Saved ${name}. Its exhibitions need a pin to be published.`
    : `Saved ${name}`;
}

function HallForm({ onSaved, ...source }: RecordSource<Hall> & { onSaved?: (hall: Hall) => void }) {
  const [createHall] = useCreateHallMutation();
  const [updateHall] = useUpdateHallMutation();
  const recordForm = useRecordForm({
    ...source,
    definition: HALL_FORM,
    toInput: toHallInput,
    createRecord: createHall,
    updateRecord: updateHall,
  });
  return (
    <FormLayout recordForm={recordForm} getSavedMessage={getSavedMessage} onSaved={onSaved}>
      <HallFields form={recordForm.form} />
    </FormLayout>
  );
}
