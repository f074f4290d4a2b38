const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
`;

function addManifestAttribute(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

async function writeRulesFile(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  await fs.writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), RULES_XML);
  return config;
}

/** From Android 12, `allowBackup: false` stops cloud backups but not phone-to-phone transfers. */
module.exports = function withoutDeviceTransfer(config) {
  return withDangerousMod(withAndroidManifest(config, addManifestAttribute), [
    'android',
    writeRulesFile,
  ]);
};
