import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type NamedFollowTarget, useFollowToggle } from '../../hooks/useFollowToggle';
import { Button } from '../Button';
import { Title } from '../Title';
import { Overline } from './Overline';

/** At the default text size. With less room beside the name, the button wraps below it. */
const MIN_NAME_WIDTH = 190;

interface FollowHeaderProps {
  target: NamedFollowTarget;
  isRefreshing: boolean;
}

export function FollowHeader({ target, isRefreshing }: FollowHeaderProps) {
  const { isFollowing, toggleFollowing } = useFollowToggle(target);
  const { fontScale } = useWindowDimensions();
  const { targetType, region, name } = target;
  return (
    <View style={styles.header}>
      <View style={[styles.text, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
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
    gap: 8,
    marginBottom: 10,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  // Fits both labels, so that toggling does not reflow the name.
  button: { minWidth: 122 },
});
