import type { Coordinates } from '@hallway/core';
import type { InitialViewState, LngLat, ViewState } from '@maplibre/maplibre-react-native';

import type { MapCamera, MapViewport } from '../services/map';

export function toLngLat({ lat, lng }: Coordinates): LngLat {
  return [lng, lat];
}

export function toCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat, lng };
}

export function toCameraStop(camera: MapCamera): InitialViewState {
  const padding = camera.padding ?? { top: 0, right: 0, bottom: 0, left: 0 };
  if ('bounds' in camera) {
    const { west, south, east, north } = camera.bounds;
    return { bounds: [west, south, east, north], padding };
  }
  return { center: toLngLat(camera.center), zoom: camera.zoom, padding };
}

export function toViewport(viewState: ViewState, isUserInteraction: boolean): MapViewport {
  const [west, south, east, north] = viewState.bounds;
  return {
    center: toCoordinates(viewState.center),
    zoom: viewState.zoom,
    bounds: { west, south, east, north },
    isUserInteraction,
  };
}
