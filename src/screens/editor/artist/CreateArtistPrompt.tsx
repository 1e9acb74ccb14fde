import { StyleSheet, View } from 'react-native';

import { getFieldMessage } from '../../../api/apiError';
import { useCreateArtistMutation } from '../../../api/editorApi';
import type { Artist } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldGroup';
import { useNamesake } from './useNamesake';

interface CreateArtistPromptProps {
  name: string;
  onCreated: (artist: Artist) => void;
}

/** Creates the searched artist without leaving the picker. */
export function CreateArtistPrompt({ name, onCreated }: CreateArtistPromptProps) {
  const { namesake, isChecking } = useNamesake(name);
  const [createArtist, { error, isLoading }] = useCreateArtistMutation();

  const submitArtist = async () => {
    const { data } = await createArtist({ name });
    if (data) onCreated(data);
  };

  return (
    <View style={styles.prompt}>
      {namesake && (
        <Banner
          icon="account-alert-outline"
          title={`${namesake.name} is already in the catalog`}
          message="Choose them above, unless this is a different person."
        />
      )}
      <Button
        isCompact
        variant={namesake ? 'secondary' : 'tonal'}
        icon="account-plus-outline"
        label={namesake ? `Create another “${name}”` : `Create “${name}”`}
        isLoading={isChecking || isLoading}
        onPress={() => void submitArtist()}
      />
      <FieldError message={error && getFieldMessage(error, 'name')} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 8 },
});
