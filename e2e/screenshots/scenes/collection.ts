import { type Scene, USER_DATA_PATHS } from '../scene';

export const COLLECTION_SCENES: Scene[] = [
  {
    name: 'collection/routes',
    account: 'visitor',
    open: (app) => app.openTab('Collection'),
    expectedText: 'Hannam with Jo',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'collection/artists',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Collection');
      await app.openTab(/^Artists/);
    },
    expectedText: 'unfollow',
    isAudited: true,
  },
  {
    name: 'collection/halls',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Collection');
      await app.openTab(/^Halls/);
    },
    expectedText: 'unfollow',
  },
  {
    name: 'collection/route-menu',
    account: 'visitor',
    open: (app) => app.openTab('Collection', 'Options for Samcheong loop'),
    expectedText: 'Rename',
  },
  {
    name: 'collection/rename',
    account: 'visitor',
    open: (app) => app.openTab('Collection', 'Options for Samcheong loop', 'Rename'),
    expectedText: 'Rename route',
    isAudited: true,
  },
  {
    name: 'collection/delete',
    account: 'visitor',
    open: (app) => app.openTab('Collection', 'Options for Samcheong loop', 'Delete'),
    expectedText: 'Delete route',
  },
  {
    name: 'collection/routes-empty',
    account: 'newVisitor',
    open: (app) => app.openTab('Collection'),
    expectedText: 'No routes yet',
  },
  {
    name: 'collection/artists-empty',
    account: 'newVisitor',
    open: async (app) => {
      await app.openTab('Collection');
      await app.openTab('Artists');
    },
    expectedText: 'No artists yet',
  },
  {
    name: 'collection/guest',
    open: (app) => app.openTab('Collection'),
    expectedText: 'Keep what you love',
  },
  {
    name: 'collection/loading',
    account: 'visitor',
    pendingPaths: USER_DATA_PATHS,
    open: (app) => app.openTab('Collection'),
    isAudited: true,
  },
  {
    name: 'collection/error',
    account: 'visitor',
    failingPaths: USER_DATA_PATHS,
    open: (app) => app.openTab('Collection'),
    expectedText: 'Couldn’t load your lists',
  },
  {
    name: 'collection/offline',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Collection');
      await app.disconnectAfter('Hannam with Jo');
    },
    expectedText: /^offline/,
  },
];
