import { createMapboxBasemap } from './mapStyle';

test('has no source without an access token', () => {
  expect(createMapboxBasemap(undefined, 'light')).toEqual({ sources: {}, layers: [], credits: [] });
});

test('requests the raster tiles of the color scheme', () => {
  expect(createMapboxBasemap('pk.test', 'dark').sources.mapbox).toMatchObject({
    tiles: [
      'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/512/{z}/{x}/{y}@2x?access_token=pk.test',
    ],
  });
});

test('has the three attribution links that Mapbox requires', () => {
  expect(createMapboxBasemap('pk.test', 'light').credits).toEqual([
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: 'Improve this map', url: 'https://www.mapbox.com/map-feedback/' },
  ]);
});
