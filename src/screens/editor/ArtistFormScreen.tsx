import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@hallway/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { type Control, useWatch } from 'react-hook-form';

import {
  useCreateArtistMutation,
  useGetEditorArtistQuery,
  useUpdateArtistMutation,
} from '../../api/editorApi';
import type { Artist } from '../../api/types';
import { Banner } from '../../components/Banner';
import type { StackScreenProps } from '../../navigation/types';
import { useNamesake } from './artist/useNamesake';
import type { FormDefinition } from './form/formDefinition';
import { FormLayout } from './form/FormLayout';
import { FormTextField } from './form/FormTextField';
import { RecordLoader, type RecordSource } from './form/RecordLoader';
import { useRecordForm } from './form/useRecordForm';

type ArtistValues = Pick<Artist, 'name' | 'bio'>;

const ARTIST_FORM: FormDefinition<Artist, ArtistValues> = {
  noun: 'artist',
  fieldLabels: { name: 'name', bio: 'biography' },
  toValues: (artist) => ({ name: artist?.name ?? '', bio: artist?.bio ?? '' }),
};

export function ArtistFormScreen({ route }: StackScreenProps<'ArtistForm'>) {
  const query = useGetEditorArtistQuery(route.params?.artistId ?? skipToken);
  return (
    <RecordLoader noun={ARTIST_FORM.noun} query={query}>
      {(source) => <ArtistForm {...source} />}
    </RecordLoader>
  );
}

function ArtistForm(source: RecordSource<Artist>) {
  const [createArtist] = useCreateArtistMutation();
  const [updateArtist] = useUpdateArtistMutation();
  const recordForm = useRecordForm({
    ...source,
    definition: ARTIST_FORM,
    toInput: (values: ArtistValues) => values,
    createRecord: createArtist,
    updateRecord: updateArtist,
  });
  const { control } = recordForm.form;
  const savedArtist = recordForm.savedRecord ?? source.record;
  return (
    <FormLayout recordForm={recordForm} getSavedMessage={(artist) => `Saved ${artist.name}`}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        requiredMessage="Enter the artist’s name"
      />
      <NamesakeWarning control={control} artistId={savedArtist?.id} />
      <FormTextField
        multiline
        control={control}
        name="bio"
        label="Biography"
        placeholder="Where they work, and in what medium"
        hint="The first words also tell namesakes apart in lists."
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </FormLayout>
  );
}

function NamesakeWarning({
  control,
  artistId,
}: {
  control: Control<ArtistValues>;
  artistId?: string;
}) {
  const { namesake } = useNamesake(useWatch({ control, name: 'name' }), artistId);
  return (
    namesake && (
      <Banner
        icon="account-alert-outline"
        title={`${namesake.name} is already in the catalog`}
        message="Save only if this is a different person."
      />
    )
  );
}
