const { CodeGenerator, withAppDelegate } = require("expo/config-plugins")

/** "baufolio" is DATA_DIRECTORY_NAME in src/device/expo/expo-file-store.ts. */
const SWIFT_SOURCE = `    do {
      var dataDirectory = URL.documentsDirectory.appendingPathComponent("baufolio", isDirectory: true)
      try FileManager.default.createDirectory(at: dataDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try dataDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup failed: %@", error.localizedDescription)
    }`

/** Excludes the data directory from backups at every launch, before JavaScript starts. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: "backup-exclusion",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents
    return modConfig
  })
}
