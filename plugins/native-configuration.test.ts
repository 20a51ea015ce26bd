import { execFileSync } from "node:child_process"
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { dependencies } from "../package.json"

const REPOSITORY_ROOT = path.join(__dirname, "..")
const MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, "node_modules")
const MAIN_MANIFEST = "android/app/src/main/AndroidManifest.xml"
const RELEASE_MANIFEST = "android/app/src/release/AndroidManifest.xml"

let projectDirectory: string

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8")
}

function readLibraryManifests(): string[] {
  return Object.keys(dependencies)
    .map((name) => path.join(MODULES_DIRECTORY, name, "android/src/main/AndroidManifest.xml"))
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => readFileSync(filePath, "utf8"))
}

/** Applies the manifest merger's rule: the union of all permissions, minus the removed ones. */
function listMergedPermissions(manifestPaths: string[]): string[] {
  const xml = [...readLibraryManifests(), ...manifestPaths.map(readGeneratedFile)].join("")
  const matches = [
    ...xml.matchAll(/<uses-permission[^>]*name="(?:android\.permission\.)?(.+?)"[^>]*>/g),
  ]
  const names = new Set(matches.map(([, name = ""]) => name))
  for (const [element, name = ""] of matches) {
    if (element.includes('tools:node="remove"')) names.delete(name)
  }
  return [...names].sort()
}

function listUsageDescriptionKeys(relativePath: string): string[] {
  return (readGeneratedFile(relativePath).match(/NS\w+UsageDescription/g) ?? []).sort()
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "baufolio-prebuild-"))
  for (const name of ["app.config.ts", "package.json"]) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name))
  }
  for (const name of ["assets", "node_modules", "plugins"]) {
    symlinkSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), "junction")
  }
  const expoCliPath = path.join(MODULES_DIRECTORY, "expo/bin/cli")
  execFileSync(process.execPath, [expoCliPath, "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  })
}, 180_000)

afterAll(() => {
  rmSync(projectDirectory, { recursive: true })
})

describe("Android", () => {
  test("a release build declares only the permissions that the app uses", () => {
    expect(listMergedPermissions([MAIN_MANIFEST, RELEASE_MANIFEST])).toEqual([
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "POST_NOTIFICATIONS",
      "READ_CONTACTS",
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ])
  })

  test("a debug build keeps INTERNET for Metro", () => {
    expect(listMergedPermissions([MAIN_MANIFEST])).toContain("INTERNET")
  })

  test("the storage permission ends with Android 9", () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain(
      'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace="android:maxSdkVersion"',
    )
  })

  test.each(['allowBackup="false"', 'dataExtractionRules="@xml/data_extraction_rules"'])(
    "the application sets %s",
    (attribute) => {
      expect(readGeneratedFile(MAIN_MANIFEST)).toContain(`android:${attribute}`)
    },
  )

  test.each(["cloud-backup", "device-transfer"])("%s excludes the app's files", (section) => {
    const rules = readGeneratedFile("android/app/src/main/res/xml/data_extraction_rules.xml")

    expect(rules.split(section)[1]).toContain('<exclude domain="file" path="."/>')
  })
})

describe("iOS", () => {
  test("adopts the scene life cycle", () => {
    expect(readGeneratedFile("ios/Baufolio/Info.plist")).toContain("EXExpoAppSceneDelegate")
  })

  test("has no push, iCloud or other entitlement", () => {
    expect(readGeneratedFile("ios/Baufolio/Baufolio.entitlements")).toContain("<dict/>")
  })

  test("excludes the data directory from backups before React Native starts", () => {
    expect(readGeneratedFile("ios/Baufolio/AppDelegate.swift")).toMatch(
      /appendingPathComponent\("baufolio".+isExcludedFromBackup = true.+ExpoReactNativeFactory\(/s,
    )
  })

  test.each([
    "Info.plist",
    "Supporting/en.lproj/InfoPlist.strings",
    "Supporting/de.lproj/InfoPlist.strings",
  ])("%s describes exactly the permissions that the app uses", (fileName) => {
    expect(listUsageDescriptionKeys(`ios/Baufolio/${fileName}`)).toEqual([
      "NSCameraUsageDescription",
      "NSContactsUsageDescription",
      "NSFaceIDUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ])
  })

  test("keeps none of the libraries' default permission texts", () => {
    expect(readGeneratedFile("ios/Baufolio/Info.plist")).not.toContain("Allow $(PRODUCT_NAME)")
  })
})
