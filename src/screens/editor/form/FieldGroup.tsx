import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { FieldError, FieldLabel } from '../../../components/TextField';

interface FieldGroupProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** Gives any input the label, error and hint of a `TextField`. */
export function FieldGroup({ label, error, hint, children }: FieldGroupProps) {
  return (
    <View style={styles.group}>
      {label !== undefined && <FieldLabel label={label} />}
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FormSectionProps {
  title: string;
  meta?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function FormSection({ children, ...headerProps }: FormSectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      <View style={styles.fields}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  hint: { paddingHorizontal: 2 },
  // The header's own top margin replaces the gap between fields.
  section: { marginTop: -12 },
  fields: { gap: 12 },
});
