import { defineConfig } from "@playwright/test"

import { getChromiumPath } from "./dev/server/chromium-path"

const STATIC_PREVIEW_PORT = 8093

/** Set it to the URL of a running `npm run dev` to skip the static export. */
const runningPreviewUrl = process.env.PREVIEW_URL

const staticPreviewServer = {
  command: [
    "expo export --platform web --no-minify --output-dir dist dev",
    `tsx dev/server/serve-static-preview.ts dev/dist ${STATIC_PREVIEW_PORT}`,
  ].join(" && "),
  env: { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  port: STATIC_PREVIEW_PORT,
  timeout: 300_000,
}

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${STATIC_PREVIEW_PORT}`,
    actionTimeout: 30_000,
    locale: "en-GB",
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: getChromiumPath(), args: ["--disable-gpu"] },
    screenshot: "only-on-failure",
  },
  webServer: runningPreviewUrl ? [] : staticPreviewServer,
})
