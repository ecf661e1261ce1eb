import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { TestContext } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { listCapturedNames, readNativeText, readProjectFile } from './native-sources';

const TILE_PERMISSION = 'android.permission.BIND_QUICK_SETTINGS_TILE';
const MODULE_SOURCE_DIRECTORY = 'native/android/src/main';

function readManifest(sourceDirectory: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

/** The attributes of each activity, service and receiver. */
function listComponents({
  manifest,
}: AndroidConfig.Manifest.AndroidManifest): Record<string, string | undefined>[] {
  const { activity = [], service = [], receiver = [] } = manifest.application?.[0] ?? {};
  return [...activity, ...service, ...receiver].map((component) => ({ ...component.$ }));
}

export async function checkAndroidProject(context: TestContext, directory: string): Promise<void> {
  const sourceDirectory = path.join(directory, 'android/app/src/main');
  const moduleDirectory = path.join(directory, MODULE_SOURCE_DIRECTORY);
  const manifest = await readManifest(sourceDirectory);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const moduleComponents = listComponents(await readManifest(moduleDirectory));
  const kotlin = readNativeText('.kt');

  await context.test('Android: the manifest requests and blocks the expected permissions', () => {
    const permissions = (manifest.manifest['uses-permission'] ?? []).map(
      ({ $ }) => `${$['tools:node'] ?? 'request'} ${$['android:name']}`,
    );
    assert.deepEqual(permissions.sort(), [
      'remove android.permission.READ_EXTERNAL_STORAGE',
      'remove android.permission.SYSTEM_ALERT_WINDOW',
      'remove android.permission.WRITE_EXTERNAL_STORAGE',
      'request android.permission.INTERNET',
      'request android.permission.POST_NOTIFICATIONS',
      'request android.permission.VIBRATE',
      'request android.permission.WAKE_LOCK',
      'request com.android.vending.BILLING',
    ]);
  });

  await context.test('Android: backup is off and cleartext HTTP is on', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  });

  await context.test('Android: another app can start only the main activity', () => {
    const accessByName = Object.fromEntries(
      [...listComponents(manifest), ...moduleComponents].map((component) => [
        component['android:name'] ?? '',
        component['android:permission'] ?? `exported=${component['android:exported']}`,
      ]),
    );
    assert.deepEqual(accessByName, {
      '.MainActivity': 'exported=true',
      '.SceneShortcutActivity': 'exported=false',
      '.ActionTaskService': 'exported=false',
      '.BackgroundTimeService': 'exported=false',
      '.widget.SceneGrid': 'exported=false',
      '.widget.Remote': 'exported=false',
      '.PowerTileService': TILE_PERMISSION,
      '.MuteTileService': TILE_PERMISSION,
      '.NightModeTileService': TILE_PERMISSION,
      'com.reactnativeandroidwidget.RNWidgetCollectionService':
        'android.permission.BIND_REMOTEVIEWS',
    });
  });

  await context.test('Android: the widget library adds only its read-only image provider', () => {
    const libraryManifest = readProjectFile(
      'node_modules/react-native-android-widget/android/src/main/AndroidManifestNew.xml',
    );
    assert.deepEqual(listCapturedNames(libraryManifest, /android:name="(.+)"/g), [
      '.RNWidgetImageProvider',
    ]);
  });

  await context.test('Android: the manifest registers each service and activity in Kotlin', () => {
    const registeredNames = moduleComponents.map((component) => component['android:name']);
    for (const className of listCapturedNames(kotlin, /^class (\w+(?:Service|Activity)) /gm)) {
      assert.ok(registeredNames.includes(`.${className}`), className);
    }
  });

  await context.test('Android: each widget provider stamps its requests', () => {
    for (const { $ } of application.receiver ?? []) {
      const classPath = `java/app/avreceiverremote${$['android:name'].replaceAll('.', '/')}.java`;
      const source = readFileSync(path.join(sourceDirectory, classPath), 'utf8');
      assert.match(source, /extends app\.avreceiverremote\.integration\.RequestWidgetProvider /);
    }
  });

  await context.test('Android: every drawable of Kotlin and the manifest exists', () => {
    const text = kotlin + readProjectFile(`${MODULE_SOURCE_DIRECTORY}/AndroidManifest.xml`);
    for (const name of listCapturedNames(text, /(?:R\.drawable\.|@drawable\/)(\w+)/g)) {
      assert.ok(existsSync(path.join(moduleDirectory, `res/drawable/${name}.xml`)), name);
    }
  });

  await context.test('Android: Gradle excludes the install referrer', () => {
    assert.match(
      readFileSync(path.join(directory, 'android/app/build.gradle'), 'utf8'),
      /exclude group: 'com\.android\.installreferrer'/,
    );
  });
}
