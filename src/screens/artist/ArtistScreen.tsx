import { CacheNotice } from '../../components/CacheNotice';
import { DetailFallback } from '../../components/detail/DetailFallback';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { ExhibitionSections } from '../../components/detail/ExhibitionSections';
import { ExpandableText } from '../../components/detail/ExpandableText';
import { FollowHeader } from '../../components/detail/FollowHeader';
import type { StackScreenProps } from '../../navigation/types';
import { useArtist } from '../../store/catalog/hooks';
import { ArtistHero } from './ArtistHero';

const HERO_HEIGHT = 190;

export function ArtistScreen({ route }: StackScreenProps<'Artist'>) {
  const result = useArtist(route.params.artistId);
  const artist = result.data;
  if (!artist) {
    return <DetailFallback recordType="artist" result={result} heroHeight={HERO_HEIGHT} />;
  }
  const { id, name, bio, exhibitions } = artist;
  const target = { targetType: 'artist', targetId: id, name, region: null } as const;
  return (
    <DetailLayout
      title={name}
      heroHeight={HERO_HEIGHT}
      hero={<ArtistHero artist={artist} height={HERO_HEIGHT} />}
    >
      <CacheNotice result={result} />
      <FollowHeader target={target} isRefreshing={result.isFetching} />
      {bio !== '' && <ExpandableText text={bio} />}
      <ExhibitionSections
        target={target}
        exhibitions={exhibitions}
        isFromCache={result.isFromCache}
      />
    </DetailLayout>
  );
}
