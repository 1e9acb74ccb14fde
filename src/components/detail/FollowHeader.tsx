import { StyleSheet, View } from 'react-native';

import { useFollowToggle, type NamedFollowTarget } from '../../hooks/useFollowToggle';
import { Button } from '../Button';
import { Title } from '../Title';
import { Overline } from './Overline';

interface FollowHeaderProps {
  target: NamedFollowTarget;
  isRefreshing: boolean;
}

/** The name of an artist or hall with its Follow toggle, which wraps below a long name. */
export function FollowHeader({ target, isRefreshing }: FollowHeaderProps) {
  const { isFollowing, toggleFollowing } = useFollowToggle(target);
  const { targetType, region, name } = target;
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Overline
          text={region ? `${targetType} · ${region}` : targetType}
          isRefreshing={isRefreshing}
        />
        <Title>{name}</Title>
      </View>
      <Button
        isCompact
        variant={isFollowing ? 'tonal' : 'primary'}
        icon={isFollowing ? 'check' : 'plus'}
        label={isFollowing ? 'Following' : 'Follow'}
        onPress={toggleFollowing}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginBottom: 10,
  },
  text: { maxWidth: '100%' },
  // Fits both labels, so that toggling never moves the button to another line.
  button: { minWidth: 122 },
});
