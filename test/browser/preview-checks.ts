import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import type { Browser } from 'playwright-core';

import { PreviewDriver } from '../../scripts/browser/preview-driver';
import { sizes } from '../../src/theme/metrics';

const DRAG_ANIMATION_MS = 500;

function getReceiverVolume({ page }: PreviewDriver) {
  return page.evaluate(() => preview.standIns.livingRoom.getState().zones.main.volumeRaw);
}

/** Moves along the dial's rim, clockwise from its top, and waits for the receiver's confirmation. */
async function dragDial({ page }: PreviewDriver, degrees: number) {
  const { x, y, width } = (await page.getByRole('slider', { name: 'Volume' }).boundingBox())!;
  const moveToAngle = (angleDegrees: number) => {
    const angle = (angleDegrees * Math.PI) / 180;
    return page.mouse.move(
      x + width * (0.5 + 0.4 * Math.sin(angle)),
      y + width * (0.5 - 0.4 * Math.cos(angle)),
    );
  };
  await moveToAngle(0);
  await page.mouse.down();
  for (let angle = 0; angle < degrees; angle += 5) await moveToAngle(angle);
  await page.mouse.up();
  await page.waitForTimeout(300);
  await page.waitForFunction(
    () => preview.runtime.activeSession.getState()!.client.getState().pendingKeys.length === 0,
  );
}

/** Drags the handle, which is to the right of the row's button, onto the row of `targetName`. */
async function dragScene({ page }: PreviewDriver, sceneName: string, targetName: string) {
  const getRowBox = async (name: string) =>
    (await page.getByRole('button', { name: new RegExp(`^${name}, `) }).boundingBox())!;
  const row = await getRowBox(sceneName);
  const targetRow = await getRowBox(targetName);
  const handleX = row.x + row.width + sizes.minTarget / 2;
  await page.mouse.move(handleX, row.y + row.height / 2);
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ANIMATION_MS);
  await page.mouse.move(handleX, targetRow.y + targetRow.height / 2, { steps: 20 });
  await page.waitForTimeout(DRAG_ANIMATION_MS);
  await page.mouse.up();
}

async function setPanelSwitch(driver: PreviewDriver, name: string) {
  await driver.pressButton('Open dev panel');
  await driver.page.getByRole('switch', { name }).click();
  await driver.pressButton('Close dev panel');
}

export function definePreviewChecks(browser: Browser, url: string) {
  /** Also fails on a console error or a request that leaves this computer. */
  function defineCheck(title: string, runCheck: (driver: PreviewDriver) => Promise<void>) {
    test(title, async () => {
      const driver = await PreviewDriver.openPreview(browser, url, { isPanelHidden: false });
      try {
        await runCheck(driver);
        assert.deepEqual(driver.problems, []);
      } finally {
        await driver.page.context().close();
      }
    });
  }

  return describe('the preview', () => {
    defineCheck('discovers two receivers', async (driver) => {
      await driver.waitForText('Living Room');
      await driver.waitForText('Study');
    });

    defineCheck('keeps a receiver from Setup after a reload', async (driver) => {
      await driver.pressButton(/Living Room/);
      await driver.waitForText('Living Room is ready');
      await driver.pressButton('Save');
      await driver.waitForText(/AVC-A10H · Verified/);
      await driver.page.reload();
      await driver.page.getByRole('slider', { name: 'Volume' }).waitFor();
    });

    defineCheck('does not change the volume on a click on the dial', async (driver) => {
      await driver.openHome();
      await dragDial(driver, 0);
      assert.equal(await getReceiverVolume(driver), 52.5);
    });

    defineCheck('stops a long drag of the dial at the limit', async (driver) => {
      await driver.openHome();
      await dragDial(driver, 330);
      assert.equal(await getReceiverVolume(driver), 70);
    });

    defineCheck('reorders a scene that is dragged by its handle', async (driver) => {
      await driver.openHome();
      await driver.openRoute('/scenes');
      await driver.pressButton(/^Edit$/);
      await driver.page.waitForTimeout(DRAG_ANIMATION_MS);
      await dragScene(driver, 'Movie night', 'Vinyl');
      await driver.pressButton('Done');
      const menuButtons = await driver.page.getByRole('button', { name: /^Options for/ }).all();
      assert.deepEqual(
        await Promise.all(menuButtons.map((button) => button.getAttribute('aria-label'))),
        ['Gaming', 'Vinyl', 'Movie night', 'Patio party'].map((name) => `Options for ${name}`),
      );
    });

    defineCheck('simulates a phone without Wi-Fi', async (driver) => {
      await driver.openHome();
      await setPanelSwitch(driver, 'No Wi-Fi');
      await driver.waitForText('Join the same Wi-Fi as your receiver.');
    });

    defineCheck('simulates a denied permission', async (driver) => {
      await driver.openHome();
      await setPanelSwitch(driver, 'Permission denied');
      await driver.waitForText(/Local Network/);
    });

    defineCheck('simulates a refused port', async (driver) => {
      await driver.openHome();
      await setPanelSwitch(driver, 'Port 23 refused');
      await driver.waitForText(/another app/i);
    });

    defineCheck('sends a voice request from the dev panel', async (driver) => {
      await driver.openHome();
      await driver.pressButton('Open dev panel');
      await driver.pressButton('Volume −30');
      await driver.waitForText('Set to −30 dB.');
      assert.equal(await getReceiverVolume(driver), 50);
    });
  });
}
