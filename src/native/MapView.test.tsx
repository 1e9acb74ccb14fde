import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { cameraModule } from '../../dev/native-mocks/nativeModules';
import type { MapMarker, MapViewProps } from '../services/map';
import { MapView } from './MapView';

const CENTER = { lat: 37.5, lng: 127 };
const BOUNDS = { west: 126.9, south: 37.4, east: 127.1, north: 37.6 };
const NATIVE_REGION = { center: [127, 37.5], zoom: 14, bounds: [126.9, 37.4, 127.1, 37.6] };
const DEFAULT_PROPS: MapViewProps = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  camera: { center: CENTER, zoom: 14 },
  cameraDurationMs: 220,
  overlays: [],
  markers: [],
  isInteractive: true,
};

function createMap(overrides: Partial<MapViewProps> = {}) {
  return <MapView {...DEFAULT_PROPS} {...overrides} />;
}

function createMarker(overrides: Partial<MapMarker>): MapMarker {
  return { id: 'hall', coordinates: CENTER, element: <Text>Hall</Text>, ...overrides };
}

function renderMap(overrides: Partial<MapViewProps> = {}) {
  render(createMap(overrides));
  fireEvent(screen.getByTestId('map-view'), 'layout');
}

function emitMapEvent(eventName: string, nativeEvent?: object) {
  return fireEventAsync(screen.getByTestId('map'), eventName, { nativeEvent });
}

async function renderLoadedMap(overrides: Partial<MapViewProps> = {}) {
  renderMap(overrides);
  await emitMapEvent('didFinishLoadingStyle');
  cameraModule.setStop.mockClear();
}

function expectCameraStop(expectedStop: object) {
  expect(cameraModule.setStop).toHaveBeenLastCalledWith(
    expect.any(Number),
    expect.objectContaining(expectedStop),
  );
}

it('disables rotation, pitch and the attribution button', () => {
  renderMap();

  expect(screen.getByTestId('map').props).toMatchObject({
    touchRotate: false,
    touchPitch: false,
    attribution: false,
  });
});

describe('camera', () => {
  it('applies a camera that changed before the style loaded', async () => {
    renderMap();
    screen.rerender(createMap({ camera: { center: { lat: 40.7, lng: -74 }, zoom: 12 } }));

    await emitMapEvent('didFinishLoadingStyle');

    expectCameraStop({ center: [-74, 40.7], zoom: 12, duration: 0 });
  });

  it('fits new bounds inside their padding', async () => {
    const padding = { top: 1, right: 2, bottom: 3, left: 4 };
    await renderLoadedMap();

    screen.rerender(createMap({ camera: { bounds: BOUNDS, padding } }));

    expectCameraStop({ bounds: NATIVE_REGION.bounds, padding, duration: 220 });
  });

  it('moves for a new camera object with equal values', async () => {
    await renderLoadedMap();

    screen.rerender(createMap({ camera: { ...DEFAULT_PROPS.camera } }));

    expect(cameraModule.setStop).toHaveBeenCalledTimes(1);
  });

  it('does not move when other props change', async () => {
    await renderLoadedMap();

    screen.rerender(createMap({ cameraDurationMs: 0, onViewportChange: jest.fn() }));

    expect(cameraModule.setStop).not.toHaveBeenCalled();
  });
});

describe('viewport', () => {
  it('reports the first viewport after the style loads', async () => {
    const onViewportChange = jest.fn();

    await renderLoadedMap({ onViewportChange });

    expect(onViewportChange).toHaveBeenCalledWith({
      center: CENTER,
      zoom: 14,
      bounds: BOUNDS,
      isUserInteraction: false,
    });
  });

  it('ignores region events before the style loads', async () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });

    await emitMapEvent('regionDidChange', NATIVE_REGION);

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it('reports a pan as a user interaction', async () => {
    const onViewportChange = jest.fn();
    await renderLoadedMap({ onViewportChange });

    await emitMapEvent('regionDidChange', { ...NATIVE_REGION, userInteraction: true });

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({ isUserInteraction: true });
  });
});

describe('content', () => {
  it('reports the coordinates of a map press', async () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    await emitMapEvent('press', { lngLat: [127, 37.5] });

    expect(onPress).toHaveBeenCalledWith(CENTER);
  });

  it("draws an overlay's layer from its source", () => {
    const data = { type: 'FeatureCollection' as const, features: [] };
    const layer = { id: 'route-line', type: 'line' as const, source: 'route' };

    renderMap({ overlays: [{ id: 'route', data, layers: [layer] }] });

    expect(screen.getByTestId('mlrn-line-layer')).toHaveProp('source', 'route');
  });

  it('reports a marker press', () => {
    const onPress = jest.fn();
    renderMap({ markers: [createMarker({ onPress })] });

    fireEvent.press(screen.getByText('Hall'), { stopPropagation: jest.fn() });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('stops a marker press from bubbling to the map', () => {
    const stopPropagation = jest.fn();
    renderMap({ markers: [createMarker({})] });

    fireEvent.press(screen.getByText('Hall'), { stopPropagation });

    expect(stopPropagation).toHaveBeenCalledTimes(1);
  });

  it('reports the coordinates where a drag ends', () => {
    const onDragEnd = jest.fn();
    renderMap({ markers: [createMarker({ onDragEnd })] });

    fireEvent(screen.getByText('Hall'), 'dragEnd', { nativeEvent: { lngLat: [126.9, 37.6] } });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 37.6, lng: 126.9 });
  });
});
