import { OFFLINE, type Scene, USER_DATA_PATHS } from '../scene';

export const HOME_SCENES: Scene[] = [
  {
    name: 'home/content',
    account: 'visitor',
    expectedText: 'Today in your saved list',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'home/guest',
    expectedText: 'Busiest districts',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'home/empty',
    account: 'newVisitor',
    expectedText: 'Follow artists or halls',
    isLong: true,
  },
  {
    name: 'home/loading',
    account: 'visitor',
    pendingPaths: USER_DATA_PATHS,
  },
  {
    name: 'home/guest-loading',
    pendingPaths: /./,
  },
  {
    name: 'home/error',
    account: 'visitor',
    failingPaths: USER_DATA_PATHS,
    expectedText: 'Couldn’t load your lists',
    isAudited: true,
  },
  {
    name: 'home/guest-offline',
    deviceState: OFFLINE,
    expectedText: 'Couldn’t load what’s on',
  },
  {
    name: 'home/offline',
    account: 'visitor',
    open: (app) => app.disconnectAfter('Today in your saved list'),
    expectedText: /^offline/,
  },
];
