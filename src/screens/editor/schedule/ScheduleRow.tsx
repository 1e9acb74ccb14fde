import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/FieldGroup';

/** One day of a card of hours, with its own error. */
export function ScheduleRow({ error, children }: { error: string | null; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.controls}>{children}</View>
      {error !== null && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 4 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  error: { marginHorizontal: -2, paddingBottom: 8 },
});
