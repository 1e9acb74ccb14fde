import { skipToken } from '@reduxjs/toolkit/query';

import {
  useCreateDistrictMutation,
  useGetEditorDistrictQuery,
  useUpdateDistrictMutation,
} from '../../api/editorApi';
import type { District } from '../../api/types';
import type { StackScreenProps } from '../../navigation/types';
import { DistrictFields } from './district/DistrictFields';
import { DISTRICT_FORM, toDistrictInput } from './district/districtValues';
import { FormLayout } from './form/FormLayout';
import { RecordLoader, type RecordSource } from './form/RecordLoader';
import { useRecordForm } from './form/useRecordForm';

export function DistrictFormScreen({ route }: StackScreenProps<'DistrictForm'>) {
  const query = useGetEditorDistrictQuery(route.params?.districtId ?? skipToken);
  return (
    <RecordLoader noun={DISTRICT_FORM.noun} query={query}>
      {(source) => <DistrictForm {...source} />}
    </RecordLoader>
  );
}

function DistrictForm(source: RecordSource<District>) {
  const [createDistrict] = useCreateDistrictMutation();
  const [updateDistrict] = useUpdateDistrictMutation();
  const recordForm = useRecordForm({
    ...source,
    definition: DISTRICT_FORM,
    toInput: toDistrictInput,
    createRecord: createDistrict,
    updateRecord: updateDistrict,
  });
  return (
    <FormLayout recordForm={recordForm} getSavedMessage={(district) => `Saved ${district.label}`}>
      <DistrictFields form={recordForm.form} />
    </FormLayout>
  );
}
