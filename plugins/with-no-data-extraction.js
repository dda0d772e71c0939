const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRulesFile(modConfig) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    modConfig.modRequest.projectRoot,
  );
  const fileName = `${RESOURCE_NAME}.xml`;
  await fs.cp(path.join(__dirname, fileName), path.join(resourceDirectory, 'xml', fileName));
  return modConfig;
}

function referenceRulesFile(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** From Android 12, `allowBackup: false` no longer prevents device-to-device transfer. */
module.exports = function withNoDataExtraction(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRulesFile), [
    'android',
    copyRulesFile,
  ]);
};
