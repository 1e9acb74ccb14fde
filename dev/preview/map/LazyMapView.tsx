import { lazy, Suspense } from 'react';

import type { MapViewProps } from '../../../src/services/map';

const PreviewMapView = lazy(async () => ({
  default: (await import('./PreviewMapView')).PreviewMapView,
}));

/** Loads maplibre-gl with the first map. A phone's map is native code, which no start evaluates. */
export function LazyMapView(props: MapViewProps) {
  return (
    <Suspense>
      <PreviewMapView {...props} />
    </Suspense>
  );
}
