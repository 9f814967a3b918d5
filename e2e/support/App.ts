import { expect, type Locator, type Page } from '@playwright/test';

import type { SampleSketchbookOptions } from '../../dev/samples/types';

/** One installation of the preview, with the steps that most tests share. */
export class App {
  constructor(readonly page: Page) {}

  static async launch(page: Page) {
    const app = new App(page);
    await app.openLink('/');
    return app;
  }

  /** Starts the app at `path`, as a link does when the app is closed. */
  async openLink(path: string) {
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'preview' in window);
  }

  restart() {
    return this.openLink('/');
  }

  /** Restarts the app at `time`, an ISO 8601 string, with a clock that `page.clock` controls. */
  async restartAtTime(time: string) {
    await this.page.clock.install({ time });
    await this.restart();
  }

  loadSketchbook(options: SampleSketchbookOptions) {
    return this.page.evaluate((value) => window.preview.loadSampleSketchbook(value), options);
  }

  setPremium(isPremium: boolean) {
    return this.page.evaluate((value) => window.preview.setPremium(value), isPremium);
  }

  /** Moves the app to the background or the foreground. */
  setVisibility(visibilityState: 'hidden' | 'visible') {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that are below the current one in the navigation stack. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getToast() {
    return this.page.getByRole('alert');
  }

  getAlert() {
    return this.page.getByRole('alertdialog');
  }

  answerAlert(buttonLabel: string) {
    return this.getAlert().locator(this.getButton(buttonLabel)).tap();
  }

  /** Completes the open date sheet. */
  async pickDate(month: string, day: number, year: number) {
    for (const [name, option] of Object.entries({ Year: year, Month: month, Day: day })) {
      const wheel = this.page.getByRole('listbox', { name });
      await wheel.getByRole('option', { name: `${option}`, exact: true }).dispatchEvent('click');
    }
    await this.page
      .getByRole('dialog')
      .locator(this.getButton(/^(Done$|Use )/))
      .tap();
    await expect(this.page.getByRole('listbox')).toHaveCount(0);
  }

  /** Sets a toggle or selects an option in the control panel. */
  setControl(label: string, value: boolean | string) {
    return this.runInControlPanel(async (panel) => {
      const control = panel.getByLabel(label, { exact: true });
      await (typeof value === 'boolean' ? control.setChecked(value) : control.selectOption(value));
    });
  }

  /** Runs an action of the control panel to its end. */
  runControl(label: string) {
    return this.runInControlPanel(async (panel) => {
      const button = panel.locator(this.getButton(label));
      await button.click();
      await expect(button).toBeEnabled();
    });
  }

  async runInControlPanel(callback: (panel: Locator) => Promise<void>) {
    await this.getButton('Open control panel').click();
    const panel = this.page.getByRole('dialog', { name: 'Control panel' });
    await callback(panel);
    await panel.locator(this.getButton('Done')).click();
  }
}
