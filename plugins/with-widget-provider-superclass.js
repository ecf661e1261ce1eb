const { readdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const SUPERCLASS = 'app.avreceiverremote.integration.RequestWidgetProvider';

async function replaceSuperclass(config) {
  const providerDirectory = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/main/java',
    ...config.android.package.split('.'),
    'widget',
  );
  for (const fileName of await readdir(providerDirectory)) {
    const filePath = path.join(providerDirectory, fileName);
    const source = await readFile(filePath, 'utf8');
    await writeFile(filePath, source.replace('extends RNWidgetProvider', `extends ${SUPERCLASS}`));
  }
  return config;
}

/** The widget library's plugin has no option for the superclass of the providers it generates. */
module.exports = function withWidgetProviderSuperclass(config) {
  return withFinalizedMod(config, ['android', replaceSuperclass]);
};
