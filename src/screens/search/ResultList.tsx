import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { SearchResults } from '../../api/types';
import { CardListItem } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ResultRow } from './ResultRow';
import { formatResultCount, getResultSections, type ResultSection } from './resultSections';

interface ResultListProps {
  results: SearchResults;
  header: ReactElement;
  emptyState: ReactElement;
  onOpenResult: () => void;
}

export function ResultList({ results, header, emptyState, onOpenResult }: ResultListProps) {
  const paddingBottom = useBottomPadding();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);

  const renderSectionHeader = ({ key, title, data, totalCount }: ResultSection) =>
    data.length === totalCount ? (
      <SectionHeader title={title} meta={formatResultCount(totalCount)} />
    ) : (
      <SectionHeader
        title={title}
        action={
          <TextButton
            label={`show all ${totalCount}`}
            aria-label={`Show all ${totalCount} ${title.toLowerCase()}`}
            onPress={() => setExpandedKeys([...expandedKeys, key])}
          />
        }
      />
    );
  return (
    <SectionList
      sections={getResultSections(results, expandedKeys)}
      keyExtractor={({ record }) => record.id}
      renderSectionHeader={({ section }) => renderSectionHeader(section)}
      renderItem={({ item, index, section }) => (
        <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <ResultRow result={item} onOpen={onOpenResult} />
        </CardListItem>
      )}
      initialNumToRender={18}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
