import { useNavigation } from '@react-navigation/native';

import { RouteCard } from '../../components/RouteCard';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocalNow, useNow } from '../../hooks/useNow';
import { formatCount } from '../../lib/format';
import { useAppSelector } from '../../store/hooks';
import { selectRoutes, selectUserRecords } from '../../store/userData/selectors';
import { selectWalk } from '../../store/walk/walkSlice';
import { findNextRoute } from './homeSections';
import { PromptCard } from './PromptCard';

export function WalkSection() {
  const navigation = useNavigation();
  const walk = useAppSelector(selectWalk);
  const { date: today } = useLocalNow(walk?.exhibitions[0]?.hall.timeZone);
  if (!walk) {
    return null;
  }
  const remainingCount = walk.remainingExhibitionIds.length;
  const isInProgress = remainingCount > 0 && walk.options.date >= today;
  return (
    <PromptCard
      icon="walk"
      message={
        isInProgress
          ? `${walk.routeName} · ${formatCount(remainingCount, 'stop')} to go`
          : walk.routeName
      }
      actionLabel={isInProgress ? 'Continue walking' : 'See your day'}
      onPress={() => {
        navigation.navigate('Walk');
      }}
    />
  );
}

export function NextRouteSection() {
  const nowMs = useNow();
  const nextRoute = useAppSelector((state) =>
    findNextRoute(selectRoutes(state), selectUserRecords(state).saves, nowMs),
  );
  if (!nextRoute) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Your next route" />
      <RouteCard route={nextRoute} />
    </>
  );
}
