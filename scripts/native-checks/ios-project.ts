import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { TestContext } from 'node:test';

import plist from '@expo/plist';

import { listCapturedNames, listCaptures, readNativeText } from './native-sources';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

export async function checkIosProject(context: TestContext, directory: string): Promise<void> {
  const readText = (filePath: string): string =>
    readFileSync(path.join(directory, filePath), 'utf8');
  const readPlist = (filePath: string): Record<string, unknown> =>
    structuredClone(plist.parse(readText(filePath)) as Record<string, unknown>);
  const project = readText('ios/AVRemote.xcodeproj/project.pbxproj');
  const infoPlist = readPlist('ios/AVRemote/Info.plist');
  const swift = readNativeText('.swift');

  await context.test('iOS: the app embeds one widget extension', () => {
    assert.deepEqual(
      listCapturedNames(project, /productType = "com\.apple\.product-type\.(.+)"/g),
      ['app-extension', 'application'],
    );
    assert.match(project, /widgets\.appex in Embed Foundation Extensions/);
    assert.deepEqual(readPlist('targets/widgets/Info.plist').NSExtension, {
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  await context.test('iOS: both targets need iOS 18.0 in both configurations', () => {
    const pattern =
      /IPHONEOS_DEPLOYMENT_TARGET = (.+);[^}]+PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g;
    assert.deepEqual(listCaptures(project, pattern).sort(), [
      ['18.0', 'app.avreceiverremote'],
      ['18.0', 'app.avreceiverremote'],
      ['18.0', 'app.avreceiverremote.widgets'],
      ['18.0', 'app.avreceiverremote.widgets'],
    ]);
  });

  await context.test('iOS: the app target compiles native/ios/ and every shared file', () => {
    const [nativeGroupId] = listCapturedNames(
      project,
      /(\w+) (?:\/\* ios \*\/ )?= \{[^=]+= PBXFileSystemSynchronizedRootGroup;[^;]*;[^;]*;[^;]*;\s+path = "?\.\.\/native\/ios"?;/g,
    );
    const appTargetPattern = /isa = PBXNativeTarget;([^}]+name = AVRemote;[^}]+)/g;
    assert.match(
      listCapturedNames(project, appTargetPattern).join(),
      new RegExp(`${nativeGroupId}`),
    );
    const [sharedFiles = ''] = listCapturedNames(
      project,
      /\/\* AVRemote \*\/;\s+membershipExceptions = \(([^)]+)/g,
    );
    assert.deepEqual(
      listCapturedNames(sharedFiles, /_shared\/([\w.]+)/g),
      readdirSync(path.join(directory, 'targets/widgets/_shared')).sort(),
    );
  });

  await context.test('iOS: the only entitlement of both targets is the app group in Swift', () => {
    const expected = { [APP_GROUPS_KEY]: listCapturedNames(swift, /appGroup = "(.+)"/g) };
    const filePaths = listCapturedNames(project, /CODE_SIGN_ENTITLEMENTS = (.+);/g);
    assert.deepEqual(
      filePaths.map((filePath) => readPlist(`ios/${filePath}`)),
      [expected, expected],
    );
  });

  await context.test('iOS: Info.plist permits discovery and local HTTP only', () => {
    assert.match(String(infoPlist.NSLocalNetworkUsageDescription), /receiver/);
    for (const serviceType of ['_heos-audio._tcp', '_raop._tcp']) {
      assert.ok((infoPlist.NSBonjourServices as string[]).includes(serviceType), serviceType);
    }
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  await context.test('iOS: Info.plist declares Live Activities and scenes', () => {
    assert.equal(infoPlist.NSSupportsLiveActivities, true);
    assert.ok(infoPlist.UIApplicationSceneManifest);
  });

  await context.test('iOS: the app delegate has the factory that an intent starts', () => {
    assert.match(
      readText('ios/AVRemote/AppDelegate.swift'),
      /^ +var reactNativeFactory: RCTReactNativeFactory\?/m,
    );
  });

  await context.test('iOS: the extension has every named color that Swift uses', () => {
    const assetNames = readdirSync(path.join(directory, 'targets/widgets/Assets.xcassets'));
    for (const colorName of listCapturedNames(swift, /Color\("(.+?)"\)/g)) {
      assert.ok(assetNames.includes(`${colorName}.colorset`), colorName);
    }
  });
}
