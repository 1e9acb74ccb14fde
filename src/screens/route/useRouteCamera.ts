import type { Bounds } from '@hallway/core';
import { useMemo, useState } from 'react';

import type { MapCamera } from '../../services/map';

const TOP_PADDING = 12;
const BOTTOM_PADDING = 30;
const SIDE_PADDING = 48;

/** Frames the bounds between the insets. `focusBounds` overrides them until an argument changes. */
export function useRouteCamera(
  { west, south, east, north }: Bounds,
  topInset: number,
  bottomInset: number,
) {
  const routeCamera = useMemo(
    () => ({
      bounds: { west, south, east, north },
      padding: {
        top: topInset + TOP_PADDING,
        right: SIDE_PADDING,
        bottom: bottomInset + BOTTOM_PADDING,
        left: SIDE_PADDING,
      },
    }),
    [west, south, east, north, topInset, bottomInset],
  );
  const [focus, setFocus] = useState<{ routeCamera: MapCamera; camera: MapCamera }>();
  return {
    camera: focus?.routeCamera === routeCamera ? focus.camera : routeCamera,
    focusBounds: (bounds: Bounds) => setFocus({ routeCamera, camera: { ...routeCamera, bounds } }),
  };
}
