import type { Scene } from '../scene';

export const NEARBY_SCENES: Scene[] = [
  {
    name: 'nearby/content',
    account: 'visitor',
    open: (app) => app.openTab('Nearby'),
    expectedText: /exhibitions open today/,
    isAudited: true,
  },
  {
    name: 'nearby/full-list',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Nearby');
      await app.waitForText(/exhibitions open today/);
      await app.press('Open full list');
    },
    expectedText: /exhibitions open today/,
    isAudited: true,
  },
  {
    name: 'nearby/selection',
    open: async (app) => {
      await app.openTab('Nearby');
      await app.page.getByRole('img', { name: /^Sogyeok Art Hall/ }).click();
    },
    expectedText: 'show all',
  },
  {
    name: 'nearby/moved',
    open: async (app) => {
      await app.openTab('Nearby');
      await app.waitForText(/exhibitions open today/);
      await app.drag({ x: 300, y: 170 }, { x: 180, y: 170 });
    },
    expectedText: 'Search this area',
  },
  {
    name: 'nearby/districts',
    open: (app) => app.openTab('Nearby', 'districts'),
    expectedText: 'Cheongdam',
    isAudited: true,
  },
  {
    name: 'nearby/empty',
    deviceState: { coordinates: { lat: 37.5563, lng: 126.9236 } },
    open: (app) => app.openTab('Nearby'),
    expectedText: 'No exhibitions within 500 m',
  },
  {
    name: 'nearby/location-denied',
    deviceState: { locationAccess: 'denied' },
    open: (app) => app.openTab('Nearby'),
    expectedText: 'Location is off',
  },
  {
    name: 'nearby/loading',
    pendingPaths: /^\/exhibitions/,
    open: (app) => app.openTab('Nearby'),
  },
  {
    name: 'nearby/error',
    failingPaths: /^\/exhibitions/,
    open: (app) => app.openTab('Nearby'),
    expectedText: 'Retry',
  },
  {
    name: 'nearby/offline',
    account: 'visitor',
    open: async (app) => {
      await app.disconnectAfter('Today in your saved list');
      await app.openTab('Nearby');
    },
    expectedText: 'showing saved only',
  },
];
