import { after } from 'node:test';

import { launchChromium } from '../../scripts/browser/launch-chromium';
import { servePreview } from '../../scripts/browser/serve-preview';
import { loadScenarios } from '../../scripts/screenshots/scenario';
import { defineAccessibilityChecks } from './accessibility-checks';
import { definePreviewChecks } from './preview-checks';

async function main() {
  const scenarios = await loadScenarios();
  const server = await servePreview();
  const browser = await launchChromium();
  after(async () => {
    await browser.close();
    await server.close();
  });
  definePreviewChecks(browser, server.url);
  defineAccessibilityChecks(browser, server.url, scenarios);
}

void main();
