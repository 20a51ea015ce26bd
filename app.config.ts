import type { ExpoConfig } from "expo/config"

import { version } from "./package.json"

const APPLICATION_ID = "app.baufolio"

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: "Take photos of defects, receipts and progress on site.",
  NSContactsUsageDescription: "Copy the name, phone number and e-mail of a contact that you pick.",
  NSFaceIDUsageDescription: "Unlock your projects and confirm exports.",
  NSPhotoLibraryUsageDescription: "Add photos that you pick to your projects.",
  NSPhotoLibraryAddUsageDescription: "Save a photo that you share to your library.",
}

const GERMAN_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: "Fotografieren Sie Mängel, Belege und den Baufortschritt.",
  NSContactsUsageDescription:
    "Übernehmen Sie Name, Telefonnummer und E-Mail eines ausgewählten Kontakts.",
  NSFaceIDUsageDescription: "Entsperren Sie Ihre Projekte und bestätigen Sie Exporte.",
  NSPhotoLibraryUsageDescription: "Fügen Sie ausgewählte Fotos zu Ihren Projekten hinzu.",
  NSPhotoLibraryAddUsageDescription: "Sichern Sie ein geteiltes Foto in Ihrer Mediathek.",
}

const config: ExpoConfig = {
  name: "Baufolio",
  slug: "baufolio",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { en: { ios: ENGLISH_PERMISSION_TEXTS }, de: { ios: GERMAN_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...ENGLISH_PERMISSION_TEXTS },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#171717",
    },
  },
  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications.
    "./plugins/without-push-entitlement",
    "./plugins/with-android-backup-exclusion",
    "./plugins/with-ios-backup-exclusion",
    "./plugins/with-minimal-android-permissions",
    // An app built with Xcode 27 crashes at launch without the UIKit scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: ["en", "de"], supportsRTL: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 96,
        backgroundColor: "#ffffff",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#121212" },
      },
    ],
  ],
}

export default config
