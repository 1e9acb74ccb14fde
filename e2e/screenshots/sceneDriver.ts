import { expect, type Page } from '@playwright/test';

import { loadSeededAccount } from '../support/accounts';
import type { Device } from '../support/device';

type RecordType = 'exhibition' | 'artist' | 'hall';
type ControlRole = 'button' | 'tab' | 'checkbox' | 'radio' | 'switch';

interface Point {
  x: number;
  y: number;
}

/** The steps that scenes are written in. A string names a control exactly. */
export class SceneDriver {
  constructor(
    readonly page: Page,
    readonly device: Device,
  ) {}

  /** Presses the last match, which is the one in the topmost sheet. */
  async press(name: string | RegExp, role: ControlRole = 'button'): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  /** Selects a tab and presses `buttonNames` in order. */
  async openTab(tabName: string | RegExp, ...buttonNames: (string | RegExp)[]): Promise<void> {
    await this.press(tabName, 'tab');
    for (const name of buttonNames) {
      await this.press(name);
    }
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async fillSearchField(text: string): Promise<void> {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  async drag(from: Point, to: Point): Promise<void> {
    const { mouse } = this.page;
    await mouse.move(from.x, from.y);
    await mouse.down();
    await mouse.move(to.x, to.y, { steps: 10 });
    await mouse.up();
  }

  /** Follows the link of the first demo record that matches `query`. */
  async openRecord(type: RecordType, query: string): Promise<void> {
    const { api } = await loadSeededAccount('editor');
    const path = `/editor/${type}s?q=${encodeURIComponent(query)}`;
    const { items } = await api.get<{ items: { id: string }[] }>(path);
    await this.device.openLink(`hallway://${type}/${items[0]!.id}`);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }

  /** A toast that is still sliding in would intercept the next press. */
  async waitForUndoToast(): Promise<void> {
    await this.page.getByRole('button', { name: 'Undo' }).click({ trial: true });
  }

  /** Waits for `text` first, so that the response that contains it is cached. */
  async disconnectAfter(text: string | RegExp): Promise<void> {
    await this.waitForText(text);
    await this.device.setState({ isConnected: false });
  }
}
