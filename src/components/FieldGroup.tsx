import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

interface FieldGroupProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function FieldGroup({ label, error, hint, children }: FieldGroupProps) {
  return (
    <View style={styles.group}>
      {label !== undefined && <FieldLabel label={label} />}
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldLabel({ label }: { label: string }) {
  return (
    <Text variant="meta" style={styles.inset}>
      {label.toLowerCase()}
    </Text>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" color="error" style={styles.inset}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  inset: { paddingHorizontal: 2 },
});
