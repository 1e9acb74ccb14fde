import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { MUTED_ARTWORK_PALETTE } from '../../theme/artworkPalettes';
import { RADII } from '../../theme/metrics';
import { Artwork, getArtwork } from './Artwork';

export const POSTER_ASPECT_RATIO = 4 / 5;

interface PosterProps {
  exhibition: { id: string; posterUrl: string | null };
  width: number;
  /** Defaults to the height of a 4:5 poster; another value crops it. */
  height?: number;
  borderRadius?: number;
  isMuted?: boolean;
  onImageError?: () => void;
}

/** The generated artwork lies under the image, so it shows while that loads and if that fails. */
export const Poster = memo(function Poster({
  exhibition,
  width,
  height = width / POSTER_ASPECT_RATIO,
  borderRadius = RADII.small,
  isMuted = false,
  onImageError,
}: PosterProps) {
  const { Composition, palette } = getArtwork(exhibition.id);
  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius }]}>
      <Artwork Composition={Composition} palette={isMuted ? MUTED_ARTWORK_PALETTE : palette} />
      {exhibition.posterUrl !== null && (
        <Image
          source={{ uri: exhibition.posterUrl }}
          resizeMethod="resize"
          onError={onImageError}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      {exhibition.posterUrl !== null && isMuted && (
        <View style={[StyleSheet.absoluteFill, styles.mutedOverlay]} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  mutedOverlay: { backgroundColor: MUTED_ARTWORK_PALETTE.background, opacity: 0.65 },
});
