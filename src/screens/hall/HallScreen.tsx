import { StyleSheet, View } from 'react-native';

import { CacheNotice } from '../../components/CacheNotice';
import { DetailFallback } from '../../components/detail/DetailFallback';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { ExhibitionSections } from '../../components/detail/ExhibitionSections';
import { ExpandableText } from '../../components/detail/ExpandableText';
import { FollowHeader } from '../../components/detail/FollowHeader';
import { SectionHeader } from '../../components/SectionHeader';
import type { StackScreenProps } from '../../navigation/types';
import { useHall } from '../../store/catalog/hooks';
import { useAppSelector } from '../../store/hooks';
import { selectFollow } from '../../store/userData/selectors';
import { ContactCard, HoursCard, SummaryCard } from './HallCards';
import { HallMap } from './HallMap';

const MAP_HEIGHT = 190;

export function HallScreen({ route }: StackScreenProps<'Hall'>) {
  const { hallId } = route.params;
  const result = useHall(hallId);
  const followedName = useAppSelector((state) => selectFollow(state, 'hall', hallId)?.name);
  const hall = result.data;
  if (!hall) {
    return (
      <DetailFallback
        recordType="hall"
        name={followedName}
        result={result}
        heroHeight={MAP_HEIGHT}
      />
    );
  }
  const { name, region, description, exhibitions } = hall;
  const target = { targetType: 'hall', targetId: hallId, name, region } as const;
  return (
    <DetailLayout title={name} heroHeight={MAP_HEIGHT} hero={<HallMap hall={hall} />}>
      <CacheNotice result={result} />
      <FollowHeader target={target} isRefreshing={result.isFetching} />
      <View style={styles.summary}>
        {description !== '' && <ExpandableText text={description} />}
        <SummaryCard hall={hall} />
      </View>
      <ExhibitionSections
        target={target}
        exhibitions={exhibitions}
        isFromCache={result.isFromCache}
      />
      <SectionHeader title="Hours" />
      <HoursCard hall={hall} />
      {(hall.phone !== null || hall.websiteUrl !== null) && (
        <>
          <SectionHeader title="Contact" />
          <ContactCard hall={hall} />
        </>
      )}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
});
