import type { Coordinates } from '@hallway/core';
import Supercluster, { type PointFeature } from 'supercluster';

import type { Exhibition } from '../../api/types';
import { MAX_ZOOM } from '../../lib/mapScale';
import type { MapViewport } from '../../services/map';
import { expandBounds } from './mapGeometry';

/** In points: pins that are closer would overlap. */
const CLUSTER_RADIUS = 36;
/** Pins just outside the viewport are kept, so that they are in position during a pan. */
const VIEWPORT_MARGIN_RATIO = 0.5;

type ClusterProperties = { exhibitionCount: number };
type HallProperties = ClusterProperties & { hallId: string; hallName: string };

export type PinIndex = Supercluster<HallProperties, ClusterProperties>;

export interface Pin {
  id: string;
  coordinates: Coordinates;
  exhibitionCount: number;
  hallIds: string[];
  /** Null for a cluster. */
  hallName: string | null;
  /** The zoom at which a cluster splits. Null for a hall, and for a cluster that never splits. */
  expansionZoom: number | null;
}

/** Indexes one point per hall. */
export function createPinIndex(exhibitions: readonly Pick<Exhibition, 'hall'>[]): PinIndex {
  const pointsByHallId = new Map<string, PointFeature<HallProperties>>();
  for (const { hall } of exhibitions) {
    const exhibitionCount = (pointsByHallId.get(hall.id)?.properties.exhibitionCount ?? 0) + 1;
    pointsByHallId.set(hall.id, {
      type: 'Feature',
      properties: { hallId: hall.id, hallName: hall.name, exhibitionCount },
      geometry: { type: 'Point', coordinates: [hall.lng, hall.lat] },
    });
  }
  return new Supercluster<HallProperties, ClusterProperties>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    map: ({ exhibitionCount }) => ({ exhibitionCount }),
    reduce: (cluster, { exhibitionCount }) => {
      cluster.exhibitionCount += exhibitionCount;
    },
  }).load([...pointsByHallId.values()]);
}

export function getPins(index: PinIndex, viewport: Pick<MapViewport, 'bounds' | 'zoom'>): Pin[] {
  const { west, south, east, north } = expandBounds(viewport.bounds, VIEWPORT_MARGIN_RATIO);
  return index.getClusters([west, south, east, north], viewport.zoom).map((feature) => {
    const [lng = 0, lat = 0] = feature.geometry.coordinates;
    const { properties } = feature;
    const pin = { coordinates: { lat, lng }, exhibitionCount: properties.exhibitionCount };
    if (!('cluster_id' in properties)) {
      const { hallId, hallName } = properties;
      return { ...pin, id: hallId, hallIds: [hallId], hallName, expansionZoom: null };
    }
    const clusterId = properties.cluster_id;
    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    return {
      ...pin,
      id: `cluster-${clusterId}`,
      hallIds: index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.hallId),
      hallName: null,
      expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : null,
    };
  });
}
