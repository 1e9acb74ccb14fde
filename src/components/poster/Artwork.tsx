import type { ComponentType } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { ARTWORK_PALETTES, type ArtworkPalette } from '../../theme/artworkPalettes';
import { COMPOSITIONS, Sun } from './compositions';

export interface ArtworkProps {
  Composition: ComponentType<ArtworkPalette>;
  palette: ArtworkPalette;
}

/** Fills its parent, cropping the composition to the parent's aspect ratio. */
export function Artwork({ Composition, palette }: ArtworkProps) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 80 100" preserveAspectRatio="xMidYMid slice">
      <Rect width={80} height={100} fill={palette.background} />
      <Composition {...palette} />
    </Svg>
  );
}

const PALETTES = Object.values(ARTWORK_PALETTES);

/** The list lengths are coprime, so one number reaches every pair of composition and palette. */
export function getArtwork(uuid: string): ArtworkProps {
  const seed = Number.parseInt(uuid.slice(-8), 16);
  return {
    Composition: COMPOSITIONS[seed % COMPOSITIONS.length] ?? Sun,
    palette: PALETTES[seed % PALETTES.length] ?? ARTWORK_PALETTES.sunset,
  };
}
