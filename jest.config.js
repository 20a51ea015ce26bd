/** SWC replaces the presets' Babel transform, which takes six times as long on a cold cache. */
function createSwcTransform(parser) {
  const transform = { react: { runtime: "automatic" }, useDefineForClassFields: false }
  // A module loads on first use, so a test file pays only for the screens that it opens.
  const lazy = { patterns: [".*"] }
  return ["@swc/jest", { jsc: { parser, target: "es2022", transform }, module: { lazy } }]
}

/** Name prefixes of the packages that ship ES modules, TypeScript or Flow. */
const untranspiledPackages = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@rn-primitives",
  "expo",
  "@expo",
  "@nodable",
  "exifreader",
  "@shopify/flash-list",
  "lucide-react-native",
  "uniwind",
]

const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev", "<rootDir>/plugins"],
  // Global lookups are slow inside Jest's sandbox.
  sandboxInjectedGlobals: ["Array", "Math", "Object"],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/setup/empty-stylesheet.ts",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join("|")})`],
  transform: {
    "/node_modules/(react-native|@react-native|@react-native-community)/.*\\.js$":
      createSwcTransform({ syntax: "flow", jsx: true, all: true, enums: true, components: true }),
    "\\.m?js$": createSwcTransform({ syntax: "ecmascript", jsx: true }),
    "\\.ts$": createSwcTransform({ syntax: "typescript" }),
    "\\.tsx$": createSwcTransform({ syntax: "typescript", tsx: true }),
  },
}

const bothPlatformsTestMatch = [
  "<rootDir>/test/{acceptance,accessibility}/**/*.test.{ts,tsx}",
  "<rootDir>/src/device/expo/**/*.test.{ts,tsx}",
]

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [...bothPlatformsTestMatch, ...testMatch],
    setupFiles: [
      "<rootDir>/test/setup/expo-platform.ts",
      "<rootDir>/test/setup/hermes-runtime.ts",
      "react-native-gesture-handler/jestSetup",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/library-mocks.ts",
      "<rootDir>/test/setup/react-overhead.ts",
      "<rootDir>/test/setup/testing-library.ts",
    ],
  }
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: "100%",
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["/test/(acceptance|accessibility)/", "/src/device/expo/"],
      setupFiles: ["<rootDir>/test/setup/hermes-runtime.ts"],
    },
    createPlatformProject("ios", ["**/*.test.tsx", "!**/*.android.test.*"]),
    createPlatformProject("android", ["**/*.android.test.tsx", "!**/*.ios.test.*"]),
  ],
}
