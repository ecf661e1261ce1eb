import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import { type DriverOptions, PreviewDriver } from '../browser/preview-driver';
import { scaleText } from '../browser/scale-text';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
/** Covers the longest transition, a sheet's opening. */
const TRANSITION_MS = 600;

/** One state of one screen. The screenshots and the accessibility check both use it. */
export interface Scenario extends DriverOptions {
  /** Starts with the screen's name, for example `home-muted`. */
  name: string;
  /** Starts on Setup, with an empty store, and ends in a state that lasts a few seconds. */
  arrangeState: (driver: PreviewDriver) => Promise<void>;
}

export type ColorScheme = 'dark' | 'light';

/** Every file in `scenarios/` exports `SCENARIOS`. */
export async function loadScenarios(): Promise<Scenario[]> {
  const modules = await Promise.all(
    readdirSync(SCENARIO_DIRECTORY).map(
      (fileName) =>
        import(path.join(SCENARIO_DIRECTORY, fileName)) as Promise<{ SCENARIOS: Scenario[] }>,
    ),
  );
  return modules.flatMap((module) => module.SCENARIOS);
}

/** Arranges the state and calls `inspectPage` in each color scheme. Rejects on a page problem. */
export async function runScenario(
  browser: Browser,
  url: string,
  { name, arrangeState, ...options }: Scenario,
  inspectPage: (driver: PreviewDriver, colorScheme: ColorScheme) => Promise<void>,
): Promise<void> {
  const driver = await PreviewDriver.openPreview(browser, url, options);
  try {
    await arrangeState(driver);
    for (const colorScheme of ['dark', 'light'] as const) {
      await driver.page.emulateMedia({ colorScheme });
      await driver.page.waitForTimeout(TRANSITION_MS);
      if (options.fontScale !== undefined) {
        await scaleText(driver.page, options.fontScale);
        await driver.page.waitForTimeout(TRANSITION_MS);
      }
      await inspectPage(driver, colorScheme);
    }
    if (driver.problems.length > 0)
      throw new Error(`Scenario ${name}: ${driver.problems.join('\n')}`);
  } finally {
    await driver.page.context().close();
  }
}
