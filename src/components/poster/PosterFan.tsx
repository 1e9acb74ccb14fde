import { StyleSheet, View } from 'react-native';

import { ARTWORK_PALETTES, type ArtworkPalette } from '../../theme/artworkPalettes';
import { RADII, SHADOWS } from '../../theme/metrics';
import { Artwork } from './Artwork';
import { Arches, Orbits, Sun } from './compositions';
import { POSTER_ASPECT_RATIO } from './Poster';

interface PosterFanProps {
  posterWidth: number;
  /** Replaces the colors of all three posters. */
  palette?: ArtworkPalette;
}

/** Three overlapping posters: the illustration of sign-in and of empty states. */
export function PosterFan({ posterWidth, palette }: PosterFanProps) {
  const size = { width: posterWidth, height: posterWidth / POSTER_ASPECT_RATIO };
  const getSideStyle = (direction: 1 | -1) => ({
    transform: [
      { translateX: direction * posterWidth * 0.6 },
      { translateY: posterWidth * 0.08 },
      { rotate: `${String(direction * 9)}deg` },
      { scale: 0.9 },
    ],
  });
  return (
    <View aria-hidden style={[styles.fan, size]}>
      <View style={[styles.poster, size, getSideStyle(-1)]}>
        <Artwork Composition={Orbits} palette={palette ?? ARTWORK_PALETTES.cobalt} />
      </View>
      <View style={[styles.poster, size, getSideStyle(1)]}>
        <Artwork Composition={Arches} palette={palette ?? ARTWORK_PALETTES.blush} />
      </View>
      <View style={[styles.poster, styles.front, size]}>
        <Artwork Composition={Sun} palette={palette ?? ARTWORK_PALETTES.sunset} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', marginBottom: 8 },
  poster: { position: 'absolute', overflow: 'hidden', borderRadius: RADII.medium },
  front: { boxShadow: SHADOWS.floating },
});
