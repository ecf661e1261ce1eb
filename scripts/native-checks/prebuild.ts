import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';

import { PROJECT_DIRECTORY, runExpo } from '../run-expo';
import { checkAndroidProject } from './android-project';
import { checkIosProject } from './ios-project';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'native', 'plugins', 'targets'];

/** Prebuild rewrites package.json and writes into targets/, so it runs in a copy. */
export async function checkPrebuild(context: TestContext): Promise<void> {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_DIRECTORY, input), path.join(copyDirectory, input), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(copyDirectory, 'node_modules'),
    );
    runExpo(['prebuild', '--no-install'], copyDirectory);
    await checkIosProject(context, copyDirectory);
    await checkAndroidProject(context, copyDirectory);
  } finally {
    rmSync(copyDirectory, { recursive: true, force: true });
  }
}
