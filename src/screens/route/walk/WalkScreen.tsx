import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useLocalNow } from '../../../hooks/useNow';
import type { StackScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectWalk } from '../../../store/walk/walkSlice';
import { useCachedExhibitions } from '../useCachedExhibitions';
import { getWalkExhibitionIds } from '../walkExhibitionIds';
import { ActiveWalk } from './ActiveWalk';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { WalkSummary } from './WalkSummary';

export function WalkScreen({ navigation }: StackScreenProps<'Walk'>) {
  const walk = useAppSelector(selectWalk);
  const exhibitions = useCachedExhibitions(walk ? getWalkExhibitionIds(walk) : []);
  const today = useLocalNow(exhibitions[0]?.hall.timeZone).date;
  // Each step's buttons, and the summary's, appear where the previous step's were.
  const guardPress = useDoubleTapGuard();

  if (!walk) {
    return (
      <Screen>
        <ScreenHeader hasBackButton title="Walking mode" />
        <ScreenScrollView>
          <EmptyState
            title="No walk in progress"
            message="Build a route for today, then start walking."
            action={{ label: 'Plan a day', onPress: () => navigation.replace('RouteBuilder') }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  const [nextExhibition, ...laterExhibitions] = exhibitions.filter(({ id }) =>
    walk.remainingExhibitionIds.includes(id),
  );
  if (!nextExhibition || walk.options.date < today) {
    return <WalkSummary walk={walk} exhibitions={exhibitions} guardPress={guardPress} />;
  }
  return (
    <ActiveWalk
      walk={walk}
      nextExhibition={nextExhibition}
      laterExhibitions={laterExhibitions}
      guardPress={guardPress}
    />
  );
}
