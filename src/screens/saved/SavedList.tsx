import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { SavedExhibition } from '../../api/types';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import { useServices } from '../../services/services';
import { BUTTON_HEIGHT, SCREEN_MARGIN } from '../../theme/metrics';
import { ArchiveHeader } from './ArchiveHeader';
import { buildSavedList, type SavedListItem } from './savedListItems';
import { SavedRow } from './SavedRow';
import { SavedRowMenu } from './SavedRowMenu';

/** Leaves room for the floating "Plan this day" button. */
const FOOTER_HEIGHT = BUTTON_HEIGHT + 14;

interface SavedListProps {
  savedExhibitions: SavedExhibition[];
  today: string;
  onOpen: (exhibitionId: string) => void;
}

export const SavedList = memo(function SavedList({
  savedExhibitions,
  today,
  onOpen,
}: SavedListProps) {
  const timeZone = useServices().clock.getTimeZone();
  const paddingBottom = useTabBarPadding() + FOOTER_HEIGHT;
  const listRef = useRef<FlatList<SavedListItem>>(null);
  useScrollToTop(listRef);
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const [menu, setMenu] = useState<{ saved: SavedExhibition; isVisible: boolean }>();
  const openMenu = useCallback((saved: SavedExhibition) => setMenu({ saved, isVisible: true }), []);
  const items = useMemo(
    () => buildSavedList(savedExhibitions, { today, timeZone, isArchiveExpanded }),
    [savedExhibitions, today, timeZone, isArchiveExpanded],
  );

  const renderItem = useCallback(
    ({ item }: { item: SavedListItem }) => {
      if (item.type === 'regionHeader') {
        return <SectionHeader title={item.region} meta={`${item.count} saved`} />;
      }
      if (item.type === 'archiveHeader') {
        return (
          <ArchiveHeader
            count={item.count}
            isExpanded={isArchiveExpanded}
            onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
          />
        );
      }
      const { key, type, ...rowProps } = item;
      return <SavedRow {...rowProps} onOpen={onOpen} onOpenMenu={openMenu} />;
    },
    [isArchiveExpanded, onOpen, openMenu],
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        windowSize={5}
        maxToRenderPerBatch={5}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {menu && <SavedRowMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </>
  );
});

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN } });
