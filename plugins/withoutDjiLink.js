const { withSettingsGradle } = require("expo/config-plugins");

const AUTOLINKING_CALL = "expoAutolinking.useExpoModules()";
const EXCLUSION = 'expoAutolinking.exclude = ["dji-link"]';

/** Keeps modules/dji-link out of the Android build. Autolinking otherwise includes every module in modules/. */
module.exports = function withoutDjiLink(config) {
  return withSettingsGradle(config, (gradleConfig) => {
    const { contents } = gradleConfig.modResults;
    if (contents.includes(EXCLUSION)) return gradleConfig;
    if (!contents.includes(AUTOLINKING_CALL)) throw new Error(`settings.gradle has no ${AUTOLINKING_CALL} to precede.`);
    gradleConfig.modResults.contents = contents.replace(AUTOLINKING_CALL, `${EXCLUSION}\n${AUTOLINKING_CALL}`);
    return gradleConfig;
  });
};
