import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import axe from 'axe-core';
import type { Browser, Page } from 'playwright-core';

import { runScenario, type Scenario } from '../../scripts/screenshots/scenario';

const CONCURRENCY = 3;

async function findSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (globalThis as unknown as { axe: typeof axe }).axe.run(),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

export function defineAccessibilityChecks(browser: Browser, url: string, scenarios: Scenario[]) {
  return describe(
    'axe-core finds no serious violation, dark or light',
    { concurrency: CONCURRENCY },
    () => {
      for (const scenario of scenarios) {
        test(scenario.name, () =>
          runScenario(browser, url, scenario, async ({ page }) =>
            assert.deepEqual(await findSeriousViolations(page), []),
          ),
        );
      }
    },
  );
}
