import { validatePosterUrl } from '@hallway/core';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Poster } from '../../../components/poster/Poster';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { FormTextField, URL_INPUT_PROPS } from '../form/FormTextField';
import type { ExhibitionValues } from './exhibitionValues';

interface PosterFieldProps {
  control: Control<ExhibitionValues>;
  /** Selects the fallback artwork. A new exhibition has none yet. */
  exhibitionId: string | undefined;
}

function getHint(posterUrl: string | null, failedUrl: string | null): string {
  if (posterUrl === null) return 'Without one, visitors see abstract artwork.';
  return posterUrl === failedUrl
    ? 'This image didn’t load. Check that the link leads to the picture itself.'
    : 'Cropped to 4:5, as shown here.';
}

export function PosterField({ control, exhibitionId = 'new' }: PosterFieldProps) {
  const text = useDebouncedValue(useWatch({ control, name: 'posterUrl' }).trim());
  const posterUrl = validatePosterUrl(text) ? null : text;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View style={styles.row}>
      <Poster
        exhibition={{ id: exhibitionId, posterUrl }}
        width={84}
        isMuted={posterUrl !== null && posterUrl === failedUrl}
        onImageError={() => setFailedUrl(posterUrl)}
      />
      <View style={styles.field}>
        <FormTextField
          {...URL_INPUT_PROPS}
          control={control}
          name="posterUrl"
          label="Poster link"
          hint={getHint(posterUrl, failedUrl)}
          validate={validatePosterUrl}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  field: { flex: 1 },
});
