const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, CodeGenerator, withAndroidManifest } = require('expo/config-plugins');
const { withAppDelegate, withDangerousMod, withPlugins } = require('expo/config-plugins');

// expo-sqlite keeps its files in Documents/SQLite, which iOS copies to iCloud unless the folder is
// marked. No installed module can set that mark from JavaScript.
const MARK_FOLDER = `    if var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)
      .first?.appendingPathComponent("SQLite", isDirectory: true) {
      var excluded = URLResourceValues()
      excluded.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      try? databases.setResourceValues(excluded)
    }`;

// From Android 12, `allowBackup: false` no longer stops the copy to a new phone. These rules do.
const NOTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${NOTHING}
  </cloud-backup>
  <device-transfer>
${NOTHING}
  </device-transfer>
</data-extraction-rules>
`;

const withMarkedFolder = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: MARK_FOLDER,
      tag: 'keep-out-of-backups',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegate;
  });

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'no_backups.xml'), RULES);
      return project;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_backups';
    return manifest;
  });

/** Keeps records, drafts and cached replies out of the system's backups and phone transfers. */
module.exports = (config) =>
  withPlugins(config, [withMarkedFolder, withRulesFile, withRulesInManifest]);
