const { AndroidConfig, withAndroidManifest, withPlugins } = require("expo/config-plugins")

const withAndroidSourceFile = require("./with-android-source-file")

/** Declared by libraries for features that the app never calls. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.WRITE_CONTACTS",
  // expo-notifications depends on Firebase Messaging, Install Referrer and ShortcutBadger.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
]

/** Debug builds need these permissions for Metro and the error overlay. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`

/** expo-image-picker needs WRITE_EXTERNAL_STORAGE for the camera up to Android 9 (API 28). */
function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest["uses-permission"].find(
      (element) => element.$["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE",
    )
    permission.$["android:maxSdkVersion"] = "28"
    return modConfig
  })
}

module.exports = function withMinimalAndroidPermissions(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withLegacyStorageLimit,
    [
      withAndroidSourceFile,
      { relativePath: "release/AndroidManifest.xml", contents: RELEASE_MANIFEST },
    ],
  ])
}
