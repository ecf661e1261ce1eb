import path from 'node:path';

import { launchChromium } from '../browser/launch-chromium';
import { servePreview } from '../browser/serve-preview';
import { loadScenarios, runScenario } from './scenario';

const WORKER_COUNT = 3;

async function main(): Promise<void> {
  const [outputDirectory, namePattern = ''] = process.argv.slice(2);
  if (outputDirectory === undefined) {
    throw new Error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [NAME_PATTERN]');
  }
  const scenarios = (await loadScenarios()).filter(({ name }) =>
    new RegExp(namePattern).test(name),
  );
  const server = await servePreview();
  const browser = await launchChromium();
  const renderRemainingScenarios = async (): Promise<void> => {
    for (let scenario = scenarios.shift(); scenario !== undefined; scenario = scenarios.shift()) {
      const { name } = scenario;
      try {
        await runScenario(browser, server.url, scenario, async ({ page }, colorScheme) => {
          // A browser draws a ring around a focused button; a phone does not.
          await page.addStyleTag({ content: '* { outline: none !important }' });
          await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
        });
        console.log(`rendered ${name}`);
      } catch (error) {
        console.error(`FAILED ${name}: ${String(error)}`);
        process.exitCode = 1;
      }
    }
  };
  await Promise.all(Array.from({ length: WORKER_COUNT }, renderRemainingScenarios));
  await browser.close();
  await server.close();
}

void main();
