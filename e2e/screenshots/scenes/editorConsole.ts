import type { Scene } from '../scene';
import type { SceneDriver } from '../sceneDriver';

export async function openConsole(
  app: SceneDriver,
  tabName: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await app.openTab('Account', 'Editor console');
  await app.openTab(tabName, ...buttonNames);
}

export const EDITOR_CONSOLE_SCENES: Scene[] = [
  {
    name: 'console/exhibitions',
    account: 'editor',
    open: (app) => openConsole(app, 'Exhibitions'),
    expectedText: 'Published',
    isAudited: true,
  },
  {
    name: 'console/artists',
    account: 'editor',
    open: (app) => openConsole(app, 'Artists'),
    expectedText: 'New artist',
  },
  {
    name: 'console/halls',
    account: 'editor',
    open: (app) => openConsole(app, 'Halls'),
    expectedText: 'New hall',
    isAudited: true,
  },
  {
    name: 'console/districts',
    account: 'editor',
    open: (app) => openConsole(app, 'Districts'),
    expectedText: 'radius',
  },
  {
    name: 'console/empty',
    account: 'editor',
    open: async (app) => {
      await openConsole(app, 'Halls');
      await app.fillSearchField('없는 미술관');
    },
    expectedText: 'No halls match',
  },
  {
    name: 'console/loading',
    account: 'editor',
    pendingPaths: /^\/editor/,
    open: (app) => openConsole(app, 'Exhibitions'),
  },
  {
    name: 'console/error',
    account: 'editor',
    failingPaths: /^\/editor/,
    open: (app) => openConsole(app, 'Exhibitions'),
    expectedText: 'Couldn’t load',
  },
];
