import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import {
  useCreateExhibitionMutation,
  useGetEditorExhibitionQuery,
  useUpdateExhibitionMutation,
} from '../../api/editorApi';
import type { EditorExhibition } from '../../api/types';
import { Button } from '../../components/Button';
import type { StackScreenProps } from '../../navigation/types';
import { ExhibitionFields } from './exhibition/ExhibitionFields';
import {
  EXHIBITION_FORM,
  toDuplicateValues,
  toExhibitionInput,
} from './exhibition/exhibitionValues';
import { FormLayout } from './form/FormLayout';
import { RecordLoader, type RecordSource } from './form/RecordLoader';
import { useRecordForm } from './form/useRecordForm';

type ScreenProps = StackScreenProps<'ExhibitionForm'>;

export function ExhibitionFormScreen(props: ScreenProps) {
  const { exhibitionId, sourceExhibitionId } = props.route.params ?? {};
  const query = useGetEditorExhibitionQuery(exhibitionId ?? sourceExhibitionId ?? skipToken);
  return (
    <RecordLoader
      noun={EXHIBITION_FORM.noun}
      title={exhibitionId ? undefined : 'New exhibition'}
      query={query}
    >
      {({ record, reloadRecord }) => (
        <ExhibitionForm
          {...props}
          record={exhibitionId ? record : undefined}
          sourceExhibition={exhibitionId ? undefined : record}
          reloadRecord={reloadRecord}
        />
      )}
    </RecordLoader>
  );
}

interface ExhibitionFormProps extends ScreenProps, RecordSource<EditorExhibition> {
  /** The exhibition that a new one is a copy of. */
  sourceExhibition: EditorExhibition | undefined;
}

function getSaveLabel(isPublished: boolean, wasPublished: boolean): string {
  if (wasPublished) return isPublished ? 'Save exhibition' : 'Save and unpublish';
  return isPublished ? 'Save and publish' : 'Save draft';
}

function getSavedMessage({ title, published, publishedAt }: EditorExhibition): string {
  if (published) return `“${title}” is published`;
  return publishedAt ? `“${title}” is no longer listed` : `Saved “${title}” as a draft`;
}

function ExhibitionForm({ route, navigation, sourceExhibition, ...source }: ExhibitionFormProps) {
  const { record } = source;
  const [createExhibition] = useCreateExhibitionMutation();
  const [updateExhibition] = useUpdateExhibitionMutation();
  const recordForm = useRecordForm({
    ...source,
    definition: EXHIBITION_FORM,
    initialValues: sourceExhibition && toDuplicateValues(sourceExhibition),
    toInput: toExhibitionInput,
    createRecord: createExhibition,
    updateRecord: updateExhibition,
  });
  const { control, setValue } = recordForm.form;
  const isPublished = useWatch({ control, name: 'published' });

  const createdHallId = route.params?.createdHallId;
  useEffect(() => {
    if (createdHallId) setValue('hallId', createdHallId, { shouldDirty: true });
  }, [createdHallId, setValue]);

  return (
    <FormLayout
      recordForm={recordForm}
      subtitle={sourceExhibition && 'a copy · check the dates'}
      saveLabel={getSaveLabel(isPublished, record?.published ?? false)}
      getSavedMessage={getSavedMessage}
      secondaryAction={
        record && (
          <Button
            variant="secondary"
            label="Duplicate"
            onPress={() => navigation.replace('ExhibitionForm', { sourceExhibitionId: record.id })}
          />
        )
      }
    >
      <ExhibitionFields
        form={recordForm.form}
        savedExhibition={record}
        initialHall={(record ?? sourceExhibition)?.hall}
      />
    </FormLayout>
  );
}
