import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Poster } from '../../../components/poster/Poster';
import { Tag, TagGroup } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { formatDistance, formatDuration } from '../../../lib/format';
import { RADII } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { getStopOptionLabels, getStopOptions } from '../stopOptions';
import type { WalkProgress, WalkSituation } from './walkProgress';
import { getClosingTag } from './walkText';

const ARTWORK_WIDTH = 88;
const LONG_TITLE_LENGTH = 28;
/** Below this width, a long word does not fit beside the poster in the large title. */
const NARROW_WIDTH = 360;

interface CurrentStepProps {
  situation: WalkSituation;
  progress: WalkProgress;
}

export function NextStop({ situation, progress: { leg, hasArrived } }: CurrentStepProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { walk, nextExhibition, time } = situation;
  const { id, title, hall } = nextExhibition;
  const { width, fontScale } = useWindowDimensions();
  const hasPoster = !useIsCompactLayout();
  const isCompact = title.length > LONG_TITLE_LENGTH || width / fontScale < NARROW_WIDTH;
  const legText = `${formatDuration(leg.legMinutes)} walk · ${formatDistance(leg.legMeters)}`;
  const optionLabels = getStopOptionLabels(getStopOptions(walk.options.stopOptions, id));
  return (
    <Touchable
      onPress={() => navigation.navigate('Exhibition', { exhibitionId: id })}
      style={styles.step}
    >
      {hasPoster && (
        <Poster exhibition={nextExhibition} width={ARTWORK_WIDTH} borderRadius={RADII.medium} />
      )}
      <View style={styles.text}>
        <Title variant={isCompact ? 'section' : 'title'} numberOfLines={3}>
          {title}
        </Title>
        <View>
          <Text variant="meta">{hall.name}</Text>
          <Text variant="meta">{hasArrived ? 'you are here' : legText}</Text>
        </View>
        <TagGroup>
          <Tag {...getClosingTag(nextExhibition, walk.options.date, time)} />
          {leg.isTooFar && <Tag tone="warning" label="Too far to walk" />}
          {optionLabels.map((label) => (
            <Tag key={label} label={label} />
          ))}
        </TagGroup>
      </View>
    </Touchable>
  );
}

export function BreakStep({ endTime, nextTitle }: { endTime: string; nextTitle: string }) {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.breakArtwork}>
        <Icon name="coffee-outline" size={36} color="onPrimaryContainer" />
      </View>
      <View style={styles.text}>
        <Title>Take a break</Title>
        <Text variant="meta" numberOfLines={3}>
          until {endTime} · then {nextTitle}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1, gap: 6 },
  breakArtwork: {
    width: ARTWORK_WIDTH,
    aspectRatio: 4 / 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
    backgroundColor: colors.primaryContainer,
  },
}));
