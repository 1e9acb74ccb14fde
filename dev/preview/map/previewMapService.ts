import { createMapboxBasemap } from '../../../src/lib/mapStyle';
import type { MapService } from '../../../src/services/map';
import { createSchematicBasemap } from '../basemap/createSchematicBasemap';
import { PreviewMapView } from './PreviewMapView';

const mapboxToken: string | undefined = import.meta.env.MAPBOX_ACCESS_TOKEN;

export const previewMapService: MapService = {
  MapView: PreviewMapView,
  createBasemap: (palette, colorScheme) =>
    mapboxToken ? createMapboxBasemap(mapboxToken, colorScheme) : createSchematicBasemap(palette),
};
