import { LONG_TITLE_PREFIX, OFFLINE, type Scene } from '../scene';

export const DETAIL_SCENES: Scene[] = [
  {
    name: 'exhibition/content',
    open: (app) => app.openRecord('exhibition', 'The Low Sun'),
    expectedText: 'Admission',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'exhibition/overflow',
    account: 'visitor',
    open: (app) => app.openRecord('exhibition', LONG_TITLE_PREFIX),
    expectedText: 'Admission',
    isLong: true,
  },
  {
    name: 'exhibition/hangul-closed',
    account: 'visitor',
    open: (app) => app.openRecord('exhibition', '종이의 집'),
    expectedText: 'Admission',
  },
  {
    name: 'exhibition/unlisted',
    account: 'visitor',
    open: (app) => app.openRecord('exhibition', 'Night Garden'),
    expectedText: 'Admission',
  },
  {
    name: 'exhibition/map-apps',
    open: async (app) => {
      await app.openRecord('exhibition', 'The Low Sun');
      await app.press('Open in map app');
    },
    expectedText: 'Choose a map app',
    isAudited: true,
  },
  {
    name: 'exhibition/loading',
    pendingPaths: /^\/exhibitions\//,
    open: (app) => app.openRecord('exhibition', 'The Low Sun'),
  },
  {
    name: 'exhibition/error',
    failingPaths: /^\/exhibitions\//,
    open: (app) => app.openRecord('exhibition', 'The Low Sun'),
    expectedText: 'Couldn’t load this',
  },
  {
    name: 'exhibition/not-found',
    open: (app) => app.device.openLink('hallway://exhibition/00000000-0000-4000-8000-000000000000'),
    expectedText: 'We couldn’t find',
  },
  {
    name: 'exhibition/offline',
    account: 'visitor',
    open: async (app) => {
      await app.disconnectAfter('Today in your saved list');
      await app.openRecord('exhibition', 'The Low Sun');
    },
    expectedText: 'You’re offline',
  },
  {
    name: 'artist/content',
    account: 'visitor',
    open: (app) => app.openRecord('artist', 'Mina Seo'),
    expectedText: 'Upcoming',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'artist/loading',
    pendingPaths: /^\/artists/,
    open: (app) => app.openRecord('artist', 'Mina Seo'),
  },
  {
    name: 'artist/offline',
    deviceState: OFFLINE,
    open: (app) => app.openRecord('artist', 'Mina Seo'),
    expectedText: 'Couldn’t load this',
  },
  {
    name: 'hall/content',
    account: 'visitor',
    open: (app) => app.openRecord('hall', 'Gallery Onul'),
    expectedText: 'Contact',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'hall/overflow',
    open: (app) => app.openRecord('hall', 'Museum of Paper'),
    expectedText: 'Contact',
    isLong: true,
  },
  {
    name: 'hall/loading',
    pendingPaths: /^\/halls/,
    open: (app) => app.openRecord('hall', 'Gallery Onul'),
  },
  {
    name: 'hall/error',
    failingPaths: /^\/halls/,
    open: (app) => app.openRecord('hall', 'Gallery Onul'),
    expectedText: 'Couldn’t load this',
  },
];
