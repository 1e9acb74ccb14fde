import { useNavigation } from '@react-navigation/native';

import { SectionHeader } from '../../components/SectionHeader';
import { useNow } from '../../hooks/useNow';
import { getLocalDateTime } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectFollows, selectHomeFeed } from '../../store/userData/selectors';
import { getFeedReason } from './homeSections';
import { PosterStrip } from './PosterStrip';
import { PromptCard } from './PromptCard';

export function FeedSection() {
  const nowMs = useNow();
  // The server omits ended exhibitions, but a cached feed can outlive them.
  const feed = useAppSelector(selectHomeFeed).filter(
    ({ exhibition }) =>
      exhibition.endDate >= getLocalDateTime(nowMs, exhibition.hall.timeZone).date,
  );
  const unreadCount = feed.filter((item) => !item.read).length;
  return (
    <>
      <SectionHeader
        title="New from who you follow"
        meta={unreadCount > 0 ? `${String(unreadCount)} new` : undefined}
      />
      {feed.length === 0 ? (
        <EmptyFeed />
      ) : (
        <PosterStrip
          items={feed.map((item) => ({
            exhibition: item.exhibition,
            subtitle: getFeedReason(item),
            isUnread: !item.read,
          }))}
        />
      )}
    </>
  );
}

function EmptyFeed() {
  const navigation = useNavigation();
  const hasFollows = useAppSelector((state) => selectFollows(state).length > 0);
  return (
    <PromptCard
      icon={hasFollows ? 'check-circle-outline' : 'bell-ring-outline'}
      message={
        hasFollows
          ? 'You’re up to date. New shows will appear here.'
          : 'Follow artists or halls to see new shows here.'
      }
      actionLabel="Find artists and halls"
      onPress={() => {
        navigation.navigate('Search');
      }}
    />
  );
}
