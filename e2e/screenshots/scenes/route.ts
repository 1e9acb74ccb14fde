import type { Scene } from '../scene';
import type { SceneDriver } from '../sceneDriver';

/** Open seven days a week. The last one is too far to walk to. */
const STOP_TITLES = ['The Low Sun', 'Tide Tables', 'Last Tenants', 'Noon, Again'];

export async function selectStops(app: SceneDriver): Promise<void> {
  await app.openTab('Saved', 'Plan this day');
  for (const title of STOP_TITLES.toReversed()) {
    await app.press(new RegExp(`^${title}`), 'checkbox');
  }
  await app.page.getByRole('button', { name: /^Date/ }).scrollIntoViewIfNeeded();
}

export async function buildRoute(app: SceneDriver): Promise<void> {
  await selectStops(app);
  await app.press(/^Build route/);
}

export const ROUTE_SCENES: Scene[] = [
  {
    name: 'builder/content',
    account: 'visitor',
    open: selectStops,
    expectedText: 'Build route · 4 stops',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'builder/start-point',
    account: 'visitor',
    open: (app) => app.openTab('Saved', 'Plan this day', /^Start from/),
    expectedText: 'Start from',
  },
  {
    name: 'builder/more-options',
    account: 'visitor',
    open: async (app) => {
      await selectStops(app);
      await app.press(/^More options/);
      await app.press('Take a break', 'switch');
    },
    expectedText: 'Finish time',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'builder/empty',
    account: 'newVisitor',
    open: (app) => app.openTab('Collection', 'Plan a day'),
    expectedText: 'Nothing saved yet',
  },
  {
    name: 'builder/offline',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Saved', 'Plan this day');
      await app.disconnectAfter('Start time');
    },
    expectedText: /^offline/,
  },
  {
    name: 'route/content',
    account: 'visitor',
    open: buildRoute,
    expectedText: 'Too far to walk',
    isAudited: true,
  },
  {
    name: 'route/offline',
    account: 'visitor',
    open: async (app) => {
      await app.disconnectAfter('Today in your saved list');
      await buildRoute(app);
    },
    expectedText: 'Too far to walk',
  },
  {
    name: 'route/stop-options',
    account: 'visitor',
    open: async (app) => {
      await buildRoute(app);
      await app.press(/^Stop 1, /);
    },
    expectedText: 'Remove from route',
    isAudited: true,
  },
  {
    name: 'route/order',
    account: 'visitor',
    open: async (app) => {
      await buildRoute(app);
      await app.press('Change order');
    },
    expectedText: 'Done',
    isAudited: true,
  },
  {
    name: 'route/name',
    account: 'visitor',
    open: async (app) => {
      await buildRoute(app);
      await app.press('Save route');
    },
    expectedText: 'Name this route',
  },
  {
    name: 'route/changed',
    account: 'visitor',
    open: (app) => app.openTab('Collection', /^Bukchon after dark/),
    expectedText: '1 stop is no longer listed',
  },
  {
    name: 'route/unscheduled',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Collection', /^Bukchon after dark/);
      await app.page.getByRole('button', { name: /^No longer listed/ }).scrollIntoViewIfNeeded();
    },
    expectedText: 'No longer listed',
  },
  {
    name: 'route/saved',
    account: 'visitor',
    open: (app) => app.openTab('Collection', /^Samcheong loop/),
    expectedText: 'Start walking',
  },
  {
    name: 'route/save-changes',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Collection', /^Hannam with Jo/, 'Change order', 'Remove Noon, Again');
      await app.press('Done');
      await app.press('Save changes');
    },
    expectedText: 'Save as a new route',
  },
  {
    name: 'route/past',
    account: 'visitor',
    open: (app) => app.openTab('Collection', /^Boiler Room afternoon/),
    expectedText: 'Plan for another day',
  },
];
