import { useNavigation } from '@react-navigation/native';

import type { Follow } from '../../api/types';
import { CardListItem } from '../../components/Card';
import { CollectionList } from './CollectionList';
import { FollowRow } from './FollowRow';

interface FollowListProps {
  follows: Follow[];
  pluralNoun: 'artists' | 'halls';
}

export function FollowList({ follows, pluralNoun }: FollowListProps) {
  const navigation = useNavigation();
  return (
    <CollectionList
      data={follows}
      keyExtractor={(follow) => follow.targetId}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === follows.length - 1}>
          <FollowRow follow={item} />
        </CardListItem>
      )}
      emptyState={{
        title: `No ${pluralNoun} yet`,
        message: `Follow the ${pluralNoun} you like and hear once about each new show.`,
        action: {
          label: `Find ${pluralNoun}`,
          icon: 'magnify',
          onPress: () => {
            navigation.navigate('Search');
          },
        },
      }}
    />
  );
}
