import { createMapboxBasemap } from '../../../src/lib/mapStyle';
import type { MapService } from '../../../src/services/map';
import { createSchematicBasemap } from '../basemap/createSchematicBasemap';
import { LazyMapView } from './LazyMapView';

const mapboxToken: string | undefined = import.meta.env.MAPBOX_ACCESS_TOKEN;

export const previewMapService: MapService = {
  MapView: LazyMapView,
  createBasemap: (palette, colorScheme) =>
    mapboxToken ? createMapboxBasemap(mapboxToken, colorScheme) : createSchematicBasemap(palette),
};
