import { useNavigation } from '@react-navigation/native';

import { RouteCard, RouteCardSkeleton } from '../../components/RouteCard';
import { Skeleton } from '../../components/Skeleton';
import { useLocalNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectRoutes } from '../../store/userData/selectors';
import { CollectionList } from './CollectionList';
import { RouteMenu } from './RouteMenu';
import { sortRoutes } from './sortRoutes';

const CARD_GAP = 12;

export function RouteList() {
  const navigation = useNavigation();
  const routes = sortRoutes(useAppSelector(selectRoutes), useLocalNow().date);
  return (
    <CollectionList
      data={routes}
      gap={CARD_GAP}
      skeleton={
        <Skeleton style={{ gap: CARD_GAP }}>
          <RouteCardSkeleton />
          <RouteCardSkeleton />
          <RouteCardSkeleton />
        </Skeleton>
      }
      keyExtractor={(route) => route.id}
      renderItem={({ item }) => <RouteCard route={item} action={<RouteMenu route={item} />} />}
      emptyState={{
        title: 'No routes yet',
        message: 'Pick a day and Hallway orders your saved shows around their opening hours.',
        action: {
          label: 'Plan a day',
          icon: 'map-marker-path',
          onPress: () => {
            navigation.navigate('RouteBuilder');
          },
        },
      }}
    />
  );
}
