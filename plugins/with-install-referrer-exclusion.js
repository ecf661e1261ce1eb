const { withAppBuildGradle } = require('expo/config-plugins');

const EXCLUSION = "configurations.all { exclude group: 'com.android.installreferrer' }";

/** react-native-device-info starts a Play Install Referrer client whenever its classes exist. */
module.exports = function withInstallReferrerExclusion(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(EXCLUSION)) {
      gradleConfig.modResults.contents += `\n${EXCLUSION}\n`;
    }
    return gradleConfig;
  });
};
