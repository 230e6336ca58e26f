const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// Another phone could not decrypt the secure store.
const EXCLUDE = '<exclude domain="sharedpref" path="SecureStore"/>';
const RULES = {
  'secure_store_backup_rules.xml': `<full-backup-content>${EXCLUDE}</full-backup-content>`,
  'secure_store_data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${EXCLUDE}</cloud-backup><device-transfer>${EXCLUDE}</device-transfer></data-extraction-rules>`,
};

/** Replaces expo-secure-store's rules for Android's backup, which leave out every file, and so every map. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES)) writeFileSync(path.join(folder, name), `${xml}\n`);
      return project;
    },
  ]);
