const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

// Only included paths are backed up, so the tokens in shared preferences never are.
const DATABASE_RULE = '<include domain="file" path="SQLite"/>';
// A cloud backup over 25 MB is skipped whole, so photos move only in a device-to-device transfer.
const PHOTOS_RULE = '<include domain="file" path="photos"/>';

const XML_BY_RESOURCE_NAME = {
  // Android 11 and earlier
  backup_rules: `<full-backup-content>
  ${DATABASE_RULE}
</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>
    ${DATABASE_RULE}
  </cloud-backup>
  <device-transfer>
    ${DATABASE_RULE}
    ${PHOTOS_RULE}
  </device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(modConfig) {
  const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(xmlDirectory, { recursive: true });
  for (const [resourceName, xml] of Object.entries(XML_BY_RESOURCE_NAME)) {
    await fs.writeFile(
      path.join(xmlDirectory, `${resourceName}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return modConfig;
}

function referenceRuleFiles(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

/** Replaces expo-secure-store's rules, which leave the database out of a backup. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleFiles]),
    referenceRuleFiles,
  );
};
