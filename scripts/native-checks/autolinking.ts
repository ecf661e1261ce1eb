import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { TestContext } from 'node:test';

import { PROJECT_DIRECTORY } from '../run-expo';
import { listCapturedNames, readNativeText, readProjectFile } from './native-sources';

interface GradleProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

const ANDROID_MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'native/android');

/** Runs the command that Gradle runs to find the native projects, and parses its output. */
function runAutolinking(command: 'resolve' | 'react-native-config'): unknown {
  const commandArguments = [command, '--platform', 'android', '--json'];
  const stdout = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), ...commandArguments],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return JSON.parse(stdout);
}

export async function checkAutolinking(context: TestContext): Promise<void> {
  const gradleScript = readProjectFile('native/android/build.gradle');
  const [namespace] = listCapturedNames(gradleScript, /namespace '(.+)'/g);

  await context.test('Gradle links native/android/ and registers its module', () => {
    const { modules } = runAutolinking('resolve') as { modules: { projects?: GradleProject[] }[] };
    const project = modules
      .flatMap(({ projects = [] }) => projects)
      .find(({ sourceDir }) => sourceDir === ANDROID_MODULE_DIRECTORY);
    assert.deepEqual(
      project?.modules.map(({ classifier }) => classifier),
      [`${namespace}.SystemIntegration`],
    );
  });

  await context.test('Gradle links every project that native/android/ depends on', () => {
    const { dependencies } = runAutolinking('react-native-config') as { dependencies: object };
    for (const projectName of listCapturedNames(gradleScript, /project\(':(.+)'\)/g)) {
      assert.ok(projectName in dependencies, `${projectName} is not autolinked`);
    }
  });

  await context.test('every Kotlin file is in the namespace of R and the manifest', () => {
    assert.deepEqual(listCapturedNames(readNativeText('.kt'), /^package (.+)/gm), [namespace]);
  });
}
