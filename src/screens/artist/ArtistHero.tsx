import { StyleSheet, View } from 'react-native';

import type { ArtistDetail } from '../../api/types';
import { useHeroWidth } from '../../components/detail/DetailLayout';
import { Poster } from '../../components/poster/Poster';

const MAX_POSTER_COUNT = 3;

/** The artist's posters side by side, or artwork chosen by the artist's ID without any. */
export function ArtistHero({ artist, height }: { artist: ArtistDetail; height: number }) {
  const heroWidth = useHeroWidth();
  const posters =
    artist.exhibitions.length > 0
      ? artist.exhibitions.slice(0, MAX_POSTER_COUNT)
      : [{ id: artist.id, posterUrl: null }];
  return (
    <View style={styles.posters}>
      {posters.map((poster) => (
        <Poster
          key={poster.id}
          exhibition={poster}
          width={heroWidth / posters.length}
          height={height}
          borderRadius={0}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  posters: { flexDirection: 'row' },
});
