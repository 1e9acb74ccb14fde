import type { Scene } from '../scene';
import type { SceneDriver } from '../sceneDriver';
import { buildRoute, selectStops } from './route';

async function startWalk(app: SceneDriver): Promise<void> {
  await buildRoute(app);
  await app.press('Start walking');
  await app.waitForText('Mark as visited');
}

/** The planner puts the break after one of the first three stops, which end at about these times. */
async function walkUntilBreak(app: SceneDriver): Promise<void> {
  await selectStops(app);
  await app.press(/^More options/);
  await app.press('Take a break', 'switch');
  await app.press('Done');
  await app.press(/^Build route/);
  await app.press('Start walking');
  for (const time of ['12:10', '13:00', '13:55']) {
    await app.device.setTime(time);
    await app.press('Mark as visited');
    await app.waitForUndoToast();
    if (await app.page.getByRole('button', { name: 'End break' }).isVisible()) {
      return;
    }
  }
}

export const WALK_SCENES: Scene[] = [
  {
    name: 'walk/content',
    account: 'visitor',
    open: startWalk,
    expectedText: 'On time',
    isAudited: true,
  },
  {
    name: 'walk/late-offline',
    account: 'visitor',
    open: async (app) => {
      await startWalk(app);
      await app.device.setTime('14:30');
      await app.disconnectAfter('Replan from here');
    },
    expectedText: /behind$/,
  },
  {
    name: 'walk/summary',
    account: 'visitor',
    open: async (app) => {
      await startWalk(app);
      await app.device.setTime('12:10');
      await app.press('Mark as visited');
      await app.waitForUndoToast();
      await app.device.setTime('12:15');
      await app.press('Finish walk now');
    },
    expectedText: 'That was your day',
    isAudited: true,
  },
  {
    name: 'home/walk-in-progress',
    account: 'visitor',
    open: async (app) => {
      await startWalk(app);
      await app.press('Close walking mode');
      await app.device.restartApp();
    },
    expectedText: 'Continue walking',
  },
  {
    name: 'walk/break',
    account: 'visitor',
    open: walkUntilBreak,
    expectedText: 'End break',
  },
  {
    name: 'walk/replace',
    account: 'visitor',
    open: async (app) => {
      await startWalk(app);
      await app.device.restartApp();
      await app.openTab('Collection', /^Samcheong loop/, 'Start walking');
    },
    expectedText: 'Start a new walk?',
  },
];
