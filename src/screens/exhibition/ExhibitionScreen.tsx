import { useEffect } from 'react';

import type { Exhibition } from '../../api/types';
import { CacheNotice } from '../../components/CacheNotice';
import { DetailFallback } from '../../components/detail/DetailFallback';
import { DetailLayout, useHeroWidth } from '../../components/detail/DetailLayout';
import { IconButton } from '../../components/IconButton';
import { Poster, POSTER_ASPECT_RATIO } from '../../components/poster/Poster';
import { useShareText } from '../../hooks/useShareText';
import type { StackScreenProps } from '../../navigation/types';
import { useExhibition } from '../../store/catalog/hooks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFeed } from '../../store/userData/selectors';
import { markFeedItemRead } from '../../store/userData/writeThunks';
import { ExhibitionActions } from './ExhibitionActions';
import { ExhibitionContent } from './ExhibitionContent';
import { buildShareMessage } from './shareMessage';

/** Generated artwork is cropped to this ratio. A real poster is shown whole. */
const ARTWORK_ASPECT_RATIO = 4 / 3;

export function ExhibitionScreen({ route }: StackScreenProps<'Exhibition'>) {
  const { exhibitionId, date } = route.params;
  const result = useExhibition(exhibitionId);
  const heroWidth = useHeroWidth();
  useMarkFeedItemRead(exhibitionId);

  const exhibition = result.data;
  const heroHeight =
    heroWidth / (exhibition?.posterUrl ? POSTER_ASPECT_RATIO : ARTWORK_ASPECT_RATIO);
  if (!exhibition) {
    return <DetailFallback recordType="exhibition" result={result} heroHeight={heroHeight} />;
  }
  return (
    <DetailLayout
      title={exhibition.title}
      heroHeight={heroHeight}
      hero={
        <Poster
          exhibition={exhibition}
          width={heroWidth}
          height={heroHeight}
          isMuted={!exhibition.published}
        />
      }
      barAction={<ShareButton exhibition={exhibition} />}
      actions={<ExhibitionActions exhibition={exhibition} />}
    >
      <CacheNotice result={result} />
      <ExhibitionContent
        exhibition={exhibition}
        initialDate={date}
        isRefreshing={result.isFetching}
      />
    </DetailLayout>
  );
}

/** A tapped push opens this screen before its feed item arrives, so the item is watched. */
function useMarkFeedItemRead(exhibitionId: string): void {
  const dispatch = useAppDispatch();
  const isUnread = useAppSelector((state) =>
    selectFeed(state).some((item) => item.exhibitionId === exhibitionId && !item.read),
  );
  useEffect(() => {
    if (isUnread) {
      dispatch(markFeedItemRead(exhibitionId));
    }
  }, [dispatch, exhibitionId, isUnread]);
}

function ShareButton({ exhibition }: { exhibition: Exhibition }) {
  const shareText = useShareText();
  return (
    <IconButton
      icon="share-variant-outline"
      label="Share"
      onPress={() => shareText({ title: exhibition.title, message: buildShareMessage(exhibition) })}
    />
  );
}
