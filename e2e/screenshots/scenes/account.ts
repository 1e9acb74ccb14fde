import { createUniqueEmail } from '../../support/accounts';
import { OFFLINE, type Scene } from '../scene';
import type { SceneDriver } from '../sceneDriver';

async function sendCode(app: SceneDriver, email: string): Promise<void> {
  await app.openTab('Account', 'Sign in');
  await app.fillField('Email', email);
  await app.press('Send code');
}

export const ACCOUNT_SCENES: Scene[] = [
  {
    name: 'account/content',
    account: 'visitor',
    open: (app) => app.openTab('Account'),
    expectedText: 'Your data',
    isLong: true,
    isAudited: true,
  },
  {
    name: 'account/editor',
    account: 'editor',
    open: (app) => app.openTab('Account'),
    expectedText: 'Editor console',
  },
  {
    name: 'account/guest',
    open: (app) => app.openTab('Account'),
    expectedText: 'Make it yours',
    isLong: true,
  },
  {
    name: 'account/offline',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Account');
      await app.disconnectAfter('Your data');
    },
    expectedText: 'Your data',
  },
  {
    name: 'account/display-name',
    account: 'visitor',
    open: (app) => app.openTab('Account', 'Edit display name'),
    expectedText: 'Your name',
  },
  {
    name: 'account/theme',
    open: (app) => app.openTab('Account', /^Theme/),
    expectedText: 'Dark',
    isAudited: true,
  },
  {
    name: 'account/unsent-changes',
    account: 'visitor',
    open: async (app) => {
      await app.openTab('Saved', 'Options for Tide Tables');
      await app.device.setState(OFFLINE);
      await app.press('Mark as visited');
      await app.waitForUndoToast();
      await app.openTab('Account', 'Sign out');
    },
    expectedText: 'Sign out anyway',
  },
  {
    name: 'account/credits',
    open: (app) => app.openTab('Account', 'Data credits'),
    expectedText: 'GeoNames',
    isAudited: true,
  },
  {
    name: 'account/delete',
    account: 'visitor',
    open: (app) => app.openTab('Account', 'Delete my data'),
    expectedText: 'Delete everything',
    isAudited: true,
  },
  {
    name: 'sign-in/email',
    open: async (app) => {
      await app.openRecord('exhibition', 'The Low Sun');
      await app.press('Add exhibition');
    },
    expectedText: 'Send code',
    isAudited: true,
  },
  {
    name: 'sign-in/email-invalid',
    open: (app) => sendCode(app, 'ara'),
    expectedText: /email address/,
  },
  {
    name: 'sign-in/offline',
    deviceState: OFFLINE,
    open: (app) => sendCode(app, 'ara@example.com'),
    expectedText: /connection|offline/i,
  },
  {
    name: 'sign-in/code',
    open: async (app) => {
      await sendCode(app, createUniqueEmail());
      await app.fillField('Sign-in code', '481');
    },
    expectedText: 'Check your email',
    isAudited: true,
  },
  {
    name: 'sign-in/code-wrong',
    open: async (app) => {
      await sendCode(app, createUniqueEmail());
      await app.fillField('Sign-in code', '000000');
    },
    expectedText: 'isn’t right',
  },
];
