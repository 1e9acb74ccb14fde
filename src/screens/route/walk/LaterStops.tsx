import type { RoutePlan } from '@hallway/core';

import type { Exhibition } from '../../../api/types';
import { Text } from '../../../components/Text';
import { WalkStopRow } from './WalkStopRow';

interface LaterStopsProps {
  exhibitions: Exhibition[];
  projection: RoutePlan;
}

export function LaterStops({ exhibitions, projection }: LaterStopsProps) {
  return (
    <>
      {exhibitions.length > 0 && <Text variant="meta">later</Text>}
      {exhibitions.map((exhibition) => {
        const stop = projection.stops.find(({ exhibitionId }) => exhibitionId === exhibition.id);
        return (
          <WalkStopRow
            key={exhibition.id}
            exhibition={exhibition}
            tag={
              stop ? { label: stop.arrive, tone: 'neutral' } : { label: 'Won’t fit', tone: 'error' }
            }
            isMuted={!stop}
          />
        );
      })}
    </>
  );
}
