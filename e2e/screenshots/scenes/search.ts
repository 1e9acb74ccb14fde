import { LONG_TITLE_PREFIX, OFFLINE, type Scene } from '../scene';
import type { SceneDriver } from '../sceneDriver';

async function searchCatalog(app: SceneDriver, query: string): Promise<void> {
  await app.press('Search');
  await app.fillSearchField(query);
}

export const SEARCH_SCENES: Scene[] = [
  {
    name: 'search/suggestions',
    open: (app) => app.press('Search'),
    expectedText: 'Browse by district',
    isAudited: true,
  },
  {
    name: 'search/recent',
    open: async (app) => {
      await searchCatalog(app, 'Low Sun');
      await app.press(/^The Low Sun/);
      await app.press('Back');
      await app.press('Clear search');
    },
    expectedText: 'Recently viewed',
  },
  {
    name: 'search/results',
    open: (app) => searchCatalog(app, 'se'),
    expectedText: /found$/,
    isLong: true,
    isAudited: true,
  },
  {
    name: 'search/overflow',
    open: (app) => searchCatalog(app, LONG_TITLE_PREFIX),
    expectedText: /found$/,
  },
  {
    name: 'search/empty',
    open: (app) => searchCatalog(app, '없는 전시'),
    expectedText: 'No results',
  },
  {
    name: 'search/loading',
    pendingPaths: /^\/search/,
    open: (app) => searchCatalog(app, 'sun'),
  },
  {
    name: 'search/error',
    failingPaths: /^\/search/,
    open: (app) => searchCatalog(app, 'sun'),
    expectedText: 'Couldn’t search',
  },
  {
    name: 'search/offline',
    deviceState: OFFLINE,
    open: (app) => searchCatalog(app, 'sun'),
    expectedText: 'You’re offline',
  },
];
