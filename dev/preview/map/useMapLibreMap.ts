import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useState } from 'react';

setWorkerUrl(workerUrl);

function createMap(container: HTMLElement, isInteractive: boolean): MapLibreMap {
  return new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    // Without an explicit camera, the first setStyle resets it and reports that as a movement.
    zoom: 1,
    maxZoom: 18,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    trackResize: false,
  });
}

/**
 * Returns null until the map accepts styles, and while its screen is hidden. The browser's
 * navigator collapses a hidden screen to zero size, which a phone's does not.
 */
export function useMapLibreMap(container: HTMLElement | null, isInteractive: boolean) {
  const [visibleMap, setVisibleMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    if (!container) {
      return;
    }
    const map = createMap(container, isInteractive);
    const resizeObserver = new ResizeObserver(() => {
      const { clientWidth, clientHeight } = container;
      const canvas = map.getCanvas();
      const isVisible = clientWidth > 0 && clientHeight > 0;
      if (
        isVisible &&
        (canvas.clientWidth !== clientWidth || canvas.clientHeight !== clientHeight)
      ) {
        map.resize();
      }
      setVisibleMap(isVisible ? map : null);
    });
    // Screenshots wait for this attribute.
    map.on('render', () => container.removeAttribute('data-idle'));
    map.on('idle', () => container.setAttribute('data-idle', ''));
    void map.once('style.load', () => resizeObserver.observe(container));
    return () => {
      resizeObserver.disconnect();
      setVisibleMap(null);
      map.remove();
    };
  }, [container, isInteractive]);

  return visibleMap;
}
