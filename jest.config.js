const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev", "<rootDir>/plugins"],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/setup/empty-stylesheet.ts",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
}

/** Name prefixes of the packages that ship ES modules, TypeScript or Flow. */
const untranspiledPackages = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@rn-primitives",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify/flash-list",
  "lucide-react-native",
  "uniwind",
  "unzipit",
]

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
    transform: { "\\.mjs$": "@swc/jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
    ],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/setup/hermes-runtime.ts",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/library-mocks.ts",
      "<rootDir>/test/setup/testing-library.ts",
    ],
  }
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testMatch: ["**/*.test.ts", ...bothPlatformsTestMatch.map((pattern) => `!${pattern}`)],
      transform: { "\\.[jt]sx?$": "@swc/jest" },
      transformIgnorePatterns: ["/node_modules/(?!unzipit)"],
      setupFiles: ["<rootDir>/test/setup/hermes-runtime.ts"],
    },
    createPlatformProject("ios", ["**/*.test.tsx", "!**/*.android.test.*"]),
    createPlatformProject("android", ["**/*.android.test.tsx", "!**/*.ios.test.*"]),
  ],
}
