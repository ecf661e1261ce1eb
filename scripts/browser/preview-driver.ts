import type { Browser, Page } from 'playwright-core';

import type { PreviewOptions } from '../../dev/preview';
import { SAMPLE_SCENES } from '../../dev/sample-data';
import type { SceneFields } from '../../src/domain/scene';

const ACTION_TIMEOUT_MS = 30_000;

/** Sizes in points, with the safe-area insets of such a device. */
const DEVICES = {
  phone: { width: 390, height: 844, top: 47, bottom: 34 },
  smallPhone: { width: 320, height: 568, top: 20, bottom: 0 },
  landscapePhone: { width: 844, height: 390, top: 0, bottom: 21 },
  tablet: { width: 1024, height: 1366, top: 24, bottom: 20 },
};

export interface DriverOptions extends PreviewOptions {
  device?: keyof typeof DEVICES;
}

/** Drives the dev entry point in one fresh browser profile. In `page.evaluate`, use `preview`. */
export class PreviewDriver {
  /** Uncaught exceptions, console errors and requests that leave this computer. */
  readonly problems: string[] = [];

  private constructor(readonly page: Page) {}

  static async openPreview(
    browser: Browser,
    url: string,
    options: DriverOptions = {},
  ): Promise<PreviewDriver> {
    const { device = 'phone', ...previewOptions } = options;
    const { width, height, top, bottom } = DEVICES[device];
    const page = await browser.newPage({
      viewport: { width, height },
      deviceScaleFactor: 2,
      colorScheme: 'dark',
    });
    const driver = new PreviewDriver(page);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await driver.recordProblems(url);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
    // tsx wraps the functions that `page.evaluate` serializes in its `__name` helper.
    await page.addInitScript('globalThis.__name = (target) => target;');
    await page.addInitScript((value) => (globalThis.previewOptions = value), {
      isPanelHidden: true,
      ...previewOptions,
    });
    await page.goto(url, { timeout: 10 * ACTION_TIMEOUT_MS });
    await page.waitForFunction(
      () => globalThis.preview?.runtime.storage.getState().status === 'ready',
    );
    return driver;
  }

  /** Skips Setup: stores the Living Room receiver, and waits on Home until its state is known. */
  async openHome(scenes: Partial<SceneFields>[] = SAMPLE_SCENES): Promise<void> {
    await this.page.evaluate((fields) => preview.addReceiver('livingRoom', fields), scenes);
    await this.page.waitForFunction(
      () => preview.runtime.activeSession.getState()?.client.getState().probeStage === 'complete',
    );
    await this.page.evaluate(() => preview.router.replace('/'));
  }

  async openRoute(path: string): Promise<void> {
    await this.page.evaluate((href) => preview.router.navigate(href), path);
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name }).filter({ visible: true }).last().click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  private async recordProblems(url: string): Promise<void> {
    const { page, problems } = this;
    page.on('pageerror', (error) => problems.push(`Uncaught exception: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    await page.route(
      (requestUrl) => requestUrl.origin !== new URL(url).origin,
      (route) => {
        problems.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    // A dev server's Fast Refresh would reload the page in the middle of a run.
    await page.routeWebSocket(/./, () => {});
  }
}
