import { expect, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/deviceState';
import { getAppPagePath, getInitialStorage } from '../../dev/preview/appPage';
import type { Session } from '../../src/api/types';
import type { TestCity } from './testCity';

interface LaunchOptions {
  /** Starts the app signed in. */
  session?: Session;
  /** The hallway:// URL that launches the app. */
  link?: string;
  /** Today's local `HH:mm` on the device. The server keeps the real time. */
  time?: string;
  state?: Partial<DeviceState>;
}

/** Controls the fake phone on which the preview runs the app. */
export class Device {
  constructor(
    private readonly page: Page,
    private readonly city: TestCity,
  ) {}

  /** Starts the app for the first time, at the center of the test's city. */
  async launchApp({ session, link, time, state }: LaunchOptions = {}): Promise<void> {
    const deviceState = {
      coordinates: this.city.center,
      timeZone: this.city.timeZone,
      clockOffsetMs: time ? Date.parse(this.city.getTimestamp(time)) - Date.now() : 0,
      ...state,
    };
    // An init script runs on every load, and must not undo what happened before a restart.
    await this.page.addInitScript(
      (items) => {
        if (localStorage.length === 0) {
          Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
        }
      },
      getInitialStorage(deviceState, session),
    );
    await this.restartApp({ link });
  }

  /** Keeps the device's storage and settings. */
  async restartApp({ link }: { link?: string } = {}): Promise<void> {
    await this.page.goto(getAppPagePath(link));
    await this.page.locator('.system-bars').waitFor();
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.fakeDevice.getState());
  }

  setState(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((value) => window.fakeDevice.setState(value), changes);
  }

  /** Moves the device's clock to today's local `HH:mm`. */
  setTime(time: string): Promise<void> {
    const timestamp = this.city.getTimestamp(time);
    return this.page.evaluate((value) => window.fakeDevice.setTime(value), timestamp);
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate((value) => window.fakeDevice.services.links.emitUrl(value), url);
  }

  /** Confirms `date` (`YYYY-MM-DD`) in the open date picker. */
  async pickDate(date: string): Promise<void> {
    const picker = this.page.getByTestId('date-time-picker');
    const firstDay = picker.getByRole('radio').first();
    const cell = picker.getByRole('radio', { name: date });
    await expect(firstDay).toBeVisible();
    while (!(await cell.isVisible())) {
      const isEarlier = date < String(await firstDay.getAttribute('aria-label'));
      await picker
        .getByRole('button', { name: isEarlier ? 'Previous month' : 'Next month' })
        .click();
    }
    await cell.click();
    await picker.getByRole('button', { name: 'Confirm' }).click();
  }

  /** Confirms `time` (`HH:mm`, a multiple of 5 minutes) in the open time picker. */
  async pickTime(time: string): Promise<void> {
    const picker = this.page.getByTestId('date-time-picker');
    await picker.getByRole('radio', { name: `hour ${time.slice(0, 2)}` }).click();
    await picker.getByRole('radio', { name: `minute ${time.slice(3)}` }).click();
    await picker.getByRole('button', { name: 'Confirm' }).click();
  }
}
