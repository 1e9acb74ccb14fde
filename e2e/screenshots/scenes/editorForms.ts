import { LONG_TITLE_PREFIX, OFFLINE, type Scene } from '../scene';
import type { SceneDriver } from '../sceneDriver';
import { openConsole } from './editorConsole';

async function openHallForm(app: SceneDriver): Promise<void> {
  await openConsole(app, 'Halls');
  await app.fillSearchField('Gallery Onul');
  await app.press(/Gallery Onul/);
}

/** Refuses the next save with a 409, and then serves the hall with another phone number. */
async function simulateRemoteEdit({ page }: SceneDriver): Promise<void> {
  await page.route('**/halls/*', async (route) => {
    if (route.request().method() === 'PATCH') {
      await route.fulfill({ status: 409, json: { message: 'This hall was changed meanwhile.' } });
      return;
    }
    const hall = (await (await route.fetch()).json()) as object;
    await route.fulfill({ json: { ...hall, phone: '02 555 0199', updatedAt: new Date() } });
  });
}

export const EDITOR_FORM_SCENES: Scene[] = [
  {
    name: 'forms/exhibition',
    account: 'editor',
    open: async (app) => {
      await openConsole(app, 'Exhibitions');
      await app.fillSearchField(LONG_TITLE_PREFIX);
      await app.press(new RegExp(`^${LONG_TITLE_PREFIX}`));
    },
    expectedText: 'For visitors',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'forms/exhibition-invalid',
    account: 'editor',
    open: (app) => openConsole(app, 'Exhibitions', 'New exhibition', /^Save/),
    expectedText: 'at least one artist',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'forms/hall-picker',
    account: 'editor',
    open: (app) => openConsole(app, 'Exhibitions', 'New exhibition', /^Hall,/),
    expectedText: 'Choose a hall',
    isAudited: true,
  },
  {
    name: 'forms/artist-picker',
    account: 'editor',
    open: (app) => openConsole(app, 'Exhibitions', 'New exhibition', 'Add artist'),
    expectedText: 'Choose artists',
    isAudited: true,
  },
  {
    name: 'forms/hall',
    account: 'editor',
    open: openHallForm,
    expectedText: 'Weekly hours',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'forms/hall-new',
    account: 'editor',
    open: (app) => openConsole(app, 'Halls', 'New hall'),
    expectedText: 'No pin yet',
  },
  {
    name: 'forms/hall-matches',
    account: 'editor',
    open: async (app) => {
      await openHallForm(app);
      await app.fillField('Address', 'Hannam-dong, Seoul');
      await app.press('Locate');
    },
    expectedText: 'Move pin',
  },
  {
    name: 'forms/coordinates',
    account: 'editor',
    open: async (app) => {
      await openHallForm(app);
      await app.press(/^Edit coordinates/);
    },
    expectedText: 'Place pin',
  },
  {
    name: 'forms/time-zone',
    account: 'editor',
    open: async (app) => {
      await openHallForm(app);
      await app.press(/^Time zone/);
    },
    expectedText: /^now /,
  },
  {
    name: 'forms/closed-range',
    account: 'editor',
    open: async (app) => {
      await openHallForm(app);
      await app.press('Add range');
    },
    expectedText: 'Close for several days',
    isAudited: true,
  },
  {
    name: 'forms/conflict',
    account: 'editor',
    open: async (app) => {
      await openHallForm(app);
      await app.fillField('Phone', '02 555 0100');
      await simulateRemoteEdit(app);
      await app.press('Save hall');
    },
    expectedText: 'Changed by someone else',
  },
  {
    name: 'forms/discard',
    account: 'editor',
    open: async (app) => {
      await openHallForm(app);
      await app.fillField('Phone', '02 555 0100');
      await app.press('Back');
    },
    expectedText: 'Keep editing',
  },
  {
    name: 'forms/offline',
    account: 'editor',
    open: async (app) => {
      await openHallForm(app);
      await app.fillField('Phone', '02 555 0100');
      await app.device.setState(OFFLINE);
      await app.press('Save hall');
    },
    expectedText: 'Not saved',
  },
  {
    name: 'forms/loading',
    account: 'editor',
    pendingPaths: /^\/editor\/halls\//,
    open: openHallForm,
  },
  {
    name: 'forms/error',
    account: 'editor',
    failingPaths: /^\/editor\/halls\//,
    open: openHallForm,
    expectedText: 'Couldn’t open this hall',
  },
  {
    name: 'forms/artist',
    account: 'editor',
    open: async (app) => {
      await openConsole(app, 'Artists');
      await app.fillSearchField('Mina Seo');
      await app.press(/Mina Seo/);
    },
    expectedText: 'Save artist',
    isAudited: true,
  },
  {
    name: 'forms/district',
    account: 'editor',
    open: (app) => openConsole(app, 'Districts', /Samcheong/),
    expectedText: 'Map zoom',
    isLong: true,
    isAudited: true,
  },
];
