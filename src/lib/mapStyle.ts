import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Basemap, MapCredit } from '../services/map';
import type { ColorScheme, MapPalette } from '../theme/colors';

const MAPBOX_STYLE_IDS: Record<ColorScheme, string> = { light: 'light-v11', dark: 'dark-v11' };

// Required by https://docs.mapbox.com/help/dive-deeper/attribution/
const MAPBOX_CREDITS: MapCredit[] = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', url: 'https://www.mapbox.com/map-feedback/' },
];

/** Mapbox raster tiles, or an empty basemap without an `accessToken`. */
export function createMapboxBasemap(
  accessToken: string | undefined,
  colorScheme: ColorScheme,
): Basemap {
  if (!accessToken) {
    return { sources: {}, layers: [], credits: [] };
  }
  const styleUrl = `https://api.mapbox.com/styles/v1/mapbox/${MAPBOX_STYLE_IDS[colorScheme]}`;
  const tileUrl = `${styleUrl}/tiles/512/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(accessToken)}`;
  return {
    sources: { mapbox: { type: 'raster', tiles: [tileUrl], tileSize: 512 } },
    layers: [{ id: 'mapbox', type: 'raster', source: 'mapbox' }],
    credits: MAPBOX_CREDITS,
  };
}

/** An inline style needs no network to load, so overlays and markers show even if tiles fail. */
export function createMapStyle(basemap: Basemap, palette: MapPalette): StyleSpecification {
  return {
    version: 8,
    sources: basemap.sources,
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': palette.land } },
      ...basemap.layers,
    ],
  };
}
