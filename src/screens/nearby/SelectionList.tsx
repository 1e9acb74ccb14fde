import { useNavigation } from '@react-navigation/native';

import type { Exhibition } from '../../api/types';
import { DividedList, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { TextButton } from '../../components/TextButton';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import { formatCount } from '../../lib/format';
import { NearbyList } from './NearbyList';
import { PanelHeader } from './PanelHeader';
import type { NearbySearch } from './useNearbySearch';

interface SelectionListProps {
  search: NearbySearch;
  /** The exhibitions of the selected pin. Not empty. */
  exhibitions: Exhibition[];
  onClear: () => void;
}

export function SelectionList({ search, exhibitions, onClear }: SelectionListProps) {
  const navigation = useNavigation();
  const paddingBottom = useTabBarPadding();
  const halls = [...new Map(exhibitions.map(({ hall }) => [hall.id, hall])).values()];
  const onlyHall = halls.length === 1 ? halls[0] : undefined;
  return (
    <NearbyList
      exhibitions={exhibitions}
      date={search.date}
      origin={search.origin}
      paddingBottom={paddingBottom}
      header={
        <PanelHeader
          title={onlyHall?.name ?? formatCount(halls.length, 'hall')}
          subtitle={`${exhibitions.length} of ${formatCount(search.exhibitions.length, 'exhibition')}`}
          action={<TextButton label="show all" onPress={onClear} />}
        />
      }
      footer={
        <>
          <Divider />
          <DividedList>
            {halls.map(({ id, name }) => (
              <DetailRow
                key={id}
                icon="bank-outline"
                label={`About ${name}`}
                onPress={() => navigation.navigate('Hall', { hallId: id })}
              />
            ))}
          </DividedList>
        </>
      }
    />
  );
}
