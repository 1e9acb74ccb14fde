import { memo, useContext, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SavedExhibition } from '../../api/types';
import { CardListItem } from '../../components/Card';
import { ExhibitionRow } from '../../components/exhibition/ExhibitionRow';
import { StatusTags } from '../../components/exhibition/StatusTags';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { createStylesHook } from '../../theme/theme';
import { SelectedDateContext } from './selectedDateContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove' }];

interface SavedRowProps {
  saved: SavedExhibition;
  isMuted: boolean;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (exhibitionId: string) => void;
  onOpenMenu: (saved: SavedExhibition) => void;
}

export const SavedRow = memo(function SavedRow({
  saved,
  isMuted,
  onOpen,
  onOpenMenu,
  ...itemProps
}: SavedRowProps) {
  const styles = useStyles();
  const { exhibition } = saved;
  const { toggleSaved: removeExhibition } = useSaveToggle(exhibition);
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <CardListItem {...itemProps}>
      <Swipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={() => (
          <View style={styles.actionSlot}>
            {isSwiped && <RemoveAction onPress={removeExhibition} />}
          </View>
        )}
        childrenContainerStyle={styles.row}
      >
        <ExhibitionRow
          exhibition={exhibition}
          isMuted={isMuted}
          tags={<SavedRowTags saved={saved} />}
          onPress={() => {
            if (!isSwiped) {
              onOpen(exhibition.id);
            }
          }}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={removeExhibition}
          trailing={
            <IconButton
              variant="plain"
              icon="dots-horizontal"
              label={`Options for ${exhibition.title}`}
              onPress={() => onOpenMenu(saved)}
            />
          }
        />
      </Swipeable>
    </CardListItem>
  );
});

function SavedRowTags({ saved }: { saved: SavedExhibition }) {
  return (
    <StatusTags exhibition={saved.exhibition} date={useContext(SelectedDateContext)}>
      {saved.visitedAt !== null && <Tag label="Visited" />}
    </StatusTags>
  );
}

function RemoveAction({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label="Remove" onPress={onPress} style={styles.removeAction}>
      <Icon name="trash-can-outline" size={24} color="onError" />
      <Text variant="tag" color="onError" maxFontSizeMultiplier={1.4}>
        Remove
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  actionSlot: { width: 88 },
  removeAction: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.error,
  },
}));
