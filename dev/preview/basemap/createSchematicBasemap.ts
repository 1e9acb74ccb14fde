import type {
  FillLayerSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Position } from 'geojson';

import type { Basemap } from '../../../src/services/map';
import type { MapPalette } from '../../../src/theme/colors';
import { buildRiverRing, buildRoundedRing } from './geometry';
import { NEW_YORK } from './newYork';
import { SEOUL } from './seoul';
import { buildMajorRoads, buildMinorRoads } from './streetGrid';

const SCHEMATIC_ATTRIBUTION = 'Schematic map';

const CITIES = [SEOUL, NEW_YORK];

function createLineSource(lines: Position[][]): GeoJSONSourceSpecification {
  return { type: 'geojson', data: { type: 'MultiLineString', coordinates: lines } };
}

/** Each ring is a feature of its own, so that overlapping rings do not cut holes in each other. */
function createPolygonSource(rings: Position[][]): GeoJSONSourceSpecification {
  return {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: rings.map((ring) => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'Polygon', coordinates: [ring] },
      })),
    },
  };
}

function createSources() {
  return {
    'minor-roads': createLineSource(CITIES.flatMap(buildMinorRoads)),
    'major-roads': createLineSource(CITIES.flatMap(buildMajorRoads)),
    bridges: createLineSource(CITIES.flatMap((city) => city.bridges)),
    parks: createPolygonSource(CITIES.flatMap((city) => city.parks.map(buildRoundedRing))),
    water: createPolygonSource(
      CITIES.flatMap((city) => [
        ...city.rivers.map((river) => buildRiverRing(river.centerline, river.widthMeters)),
        ...city.lakes.map(buildRoundedRing),
      ]),
    ),
  };
}

type Sources = ReturnType<typeof createSources>;
type SourceId = keyof Sources;

/** Generated for the first map, and shared by the later ones. */
let sources: Sources | undefined;

interface RoadStyle {
  /** The road fades in over the zoom level that follows. */
  minZoom: number;
  /** Pixels at zoom 11 and at zoom 17. */
  widths: [number, number];
}

const MINOR_ROAD: RoadStyle = { minZoom: 12, widths: [0.3, 8] };
const MAJOR_ROAD: RoadStyle = { minZoom: 9.5, widths: [1, 26] };

function createRoadLayer(
  source: SourceId,
  color: string,
  { minZoom, widths }: RoadStyle,
): LineLayerSpecification {
  return {
    id: source,
    type: 'line',
    source,
    minzoom: minZoom,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-opacity': ['interpolate', ['linear'], ['zoom'], minZoom, 0, minZoom + 1, 1],
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 11, widths[0], 17, widths[1]],
    },
  };
}

function createFillLayer(source: SourceId, color: string): FillLayerSpecification {
  return { id: source, type: 'fill', source, paint: { 'fill-color': color } };
}

/** Generated streets, parks and water around the demo districts. It needs no network or glyphs. */
export function createSchematicBasemap(palette: MapPalette): Basemap {
  sources ??= createSources();
  return {
    sources,
    layers: [
      createRoadLayer('minor-roads', palette.road, MINOR_ROAD),
      createRoadLayer('major-roads', palette.road, MAJOR_ROAD),
      createFillLayer('parks', palette.park),
      createFillLayer('water', palette.water),
      createRoadLayer('bridges', palette.road, MAJOR_ROAD),
    ],
    credits: [{ label: SCHEMATIC_ATTRIBUTION }],
  };
}
