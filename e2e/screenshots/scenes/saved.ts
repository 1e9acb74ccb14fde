import { LONG_TITLE_PREFIX, type Scene, USER_DATA_PATHS } from '../scene';

export const SAVED_SCENES: Scene[] = [
  {
    name: 'saved/content',
    account: 'visitor',
    open: (app) => app.openTab('Saved'),
    expectedText: 'Plan this day',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'saved/row-menu',
    account: 'visitor',
    open: (app) => app.openTab('Saved', 'Options for Tide Tables'),
    expectedText: 'Mark as visited',
    isAudited: true,
  },
  {
    name: 'saved/overflow',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Saved');
      await app.openRecord('exhibition', LONG_TITLE_PREFIX);
      await app.press('Add exhibition');
      await app.press('Back');
      await app.press(/^Visited and ended/);
    },
    expectedText: 'Forty Stairwells',
    isLong: true,
  },
  {
    name: 'saved/empty',
    account: 'newVisitor',
    open: (app) => app.openTab('Saved'),
    expectedText: 'Nothing saved yet',
  },
  {
    name: 'saved/guest',
    open: (app) => app.openTab('Saved'),
    expectedText: 'Keep a list',
    isAudited: true,
  },
  {
    name: 'saved/loading',
    account: 'visitor',
    pendingPaths: USER_DATA_PATHS,
    open: (app) => app.openTab('Saved'),
  },
  {
    name: 'saved/error',
    account: 'visitor',
    failingPaths: USER_DATA_PATHS,
    open: (app) => app.openTab('Saved'),
    expectedText: 'Couldn’t load your lists',
  },
  {
    name: 'saved/offline',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Saved');
      await app.disconnectAfter('Plan this day');
      await app.press('Options for Tide Tables');
      await app.press('Remove');
    },
    expectedText: '1 change waiting',
  },
];
