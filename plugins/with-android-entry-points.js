const { cp, readdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withFinalizedMod } = require('expo/config-plugins');

const TILES = [
  { className: 'PowerTileService', label: 'Receiver power', icon: 'ic_power' },
  { className: 'MuteTileService', label: 'Receiver mute', icon: 'ic_mute' },
  { className: 'NightModeTileService', label: 'Receiver Night Mode', icon: 'ic_night_mode' },
];

const TASK_SERVICE = { $: { 'android:name': '.ActionTaskService', 'android:exported': 'false' } };

const SHORTCUT_ACTIVITY = {
  $: {
    'android:name': '.SceneShortcutActivity',
    'android:exported': 'false',
    'android:theme': '@android:style/Theme.NoDisplay',
    // A task of its own keeps the app's screens in the background.
    'android:taskAffinity': '',
    'android:excludeFromRecents': 'true',
    'android:noHistory': 'true',
  },
};

/** A tile must be exported, but only the system holds the permission to bind it. */
function createTileService({ className, label, icon }) {
  return {
    $: {
      'android:name': `.${className}`,
      'android:label': label,
      'android:icon': `@drawable/${icon}`,
      'android:exported': 'true',
      'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
    },
    'intent-filter': [
      { action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] },
    ],
  };
}

function mergeComponents(existingComponents = [], addedComponents) {
  const addedNames = addedComponents.map((component) => component.$['android:name']);
  const otherComponents = existingComponents.filter(
    (component) => !addedNames.includes(component.$['android:name']),
  );
  return [...otherComponents, ...addedComponents];
}

function addComponents(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const services = [TASK_SERVICE, ...TILES.map(createTileService)];
  application.service = mergeComponents(application.service, services);
  application.activity = mergeComponents(application.activity, [SHORTCUT_ACTIVITY]);
  return config;
}

/** The widget library's plugin has no option for the superclass of the providers it generates. */
async function replaceProviderSuperclass(sourceDirectory, packageName) {
  const providerDirectory = path.join(sourceDirectory, 'java', ...packageName.split('.'), 'widget');
  for (const fileName of await readdir(providerDirectory)) {
    const filePath = path.join(providerDirectory, fileName);
    const source = await readFile(filePath, 'utf8');
    const superclass = `${packageName}.RequestWidgetProvider`;
    await writeFile(filePath, source.replace('extends RNWidgetProvider', `extends ${superclass}`));
  }
}

async function writeSources(config) {
  const sourceDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main');
  const drawableDirectory = path.join(sourceDirectory, 'res/drawable');
  await cp(path.join(__dirname, 'android-drawables'), drawableDirectory, { recursive: true });
  await replaceProviderSuperclass(sourceDirectory, config.android.package);
  return config;
}

/** Registers the components of native/android/ and adds their icons. */
module.exports = function withAndroidEntryPoints(config) {
  return withFinalizedMod(withAndroidManifest(config, addComponents), ['android', writeSources]);
};
