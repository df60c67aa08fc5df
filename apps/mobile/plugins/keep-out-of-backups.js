const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite keeps its files in Documents/SQLite, which iOS copies to iCloud unless the folder is
// marked. No installed module can set that mark from JavaScript.
const MARK_FOLDER = `    if var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)
      .first?.appendingPathComponent("SQLite", isDirectory: true) {
      var excluded = URLResourceValues()
      excluded.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      try? databases.setResourceValues(excluded)
    }`;

/** Keeps records, drafts and cached replies out of iOS backups, as `allowBackup` does on Android. */
module.exports = (config) =>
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
