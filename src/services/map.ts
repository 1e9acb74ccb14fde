import type { Bounds, Coordinates } from '@hallway/core';
import type {
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement } from 'react';

import type { ColorScheme, MapPalette } from '../theme/colors';

/** One entry of the attribution that a basemap's provider requires. */
export interface MapCredit {
  label: string;
  url?: string;
}

/** What the map draws between its plain background and the app's overlays. */
export interface Basemap {
  sources: Record<string, SourceSpecification>;
  layers: LayerSpecification[];
  credits: MapCredit[];
}

/** A GeoJSON source with its layers. Each layer's `source` equals the overlay's `id`. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: (FillLayerSpecification | LineLayerSpecification)[];
}

/** A view centered on a coordinate. Views need no glyph server, unlike symbol layers. */
export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  element: ReactElement;
  onPress?: () => void;
  /** When set, the marker is draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera = ({ center: Coordinates; zoom: number } | { bounds: Bounds }) & {
  padding?: MapPadding;
};

export interface MapViewport {
  center: Coordinates;
  zoom: number;
  bounds: Bounds;
  isUserInteraction: boolean;
}

export interface MapViewProps {
  mapStyle: StyleSpecification;
  /** The map moves whenever this object's identity changes, and is otherwise left to the user. */
  camera: MapCamera;
  cameraDurationMs: number;
  overlays: MapOverlay[];
  markers: MapMarker[];
  isInteractive: boolean;
  /** Called after the first layout and after each movement ends. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPress?: (coordinates: Coordinates) => void;
}

export interface MapService {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  createBasemap: (palette: MapPalette, colorScheme: ColorScheme) => Basemap;
}
