import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';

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
  // The header's own top margin replaces the gap between fields.
  section: { marginTop: -12 },
  fields: { gap: 12 },
});
