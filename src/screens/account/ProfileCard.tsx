import { StyleSheet, View } from 'react-native';

import type { User } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useSheetState } from '../../hooks/useSheetState';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard({ user }: { user: User }) {
  const { openSheet, sheetProps } = useSheetState();
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} size={60} />
      <View style={styles.text}>
        <Text variant="section" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="meta">{user.email}</Text>
      </View>
      <IconButton
        variant="plain"
        icon="pencil-outline"
        label="Edit display name"
        onPress={openSheet}
      />
      <DisplayNameSheet {...sheetProps} displayName={user.displayName} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, paddingRight: 8 },
  text: { flex: 1 },
});
