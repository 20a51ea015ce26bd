import { availableParallelism } from "node:os"
import path from "node:path"

import type { PlaywrightTestConfig } from "@playwright/test"

import { getChromiumPath } from "../../dev/server/chromium-path"

const STATIC_PREVIEW_PORT = 8093

const STATIC_PREVIEW_SERVER = {
  command: [
    `expo export --platform web --no-minify --max-workers ${availableParallelism()} --output-dir dist dev`,
    `tsx dev/server/serve-static-preview.ts dev/dist ${STATIC_PREVIEW_PORT}`,
  ].join(" && "),
  cwd: path.join(__dirname, "../.."),
  // Babel spends less time in garbage collection with a larger young generation.
  env: { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", NODE_OPTIONS: "--max-semi-space-size=64" },
  port: STATIC_PREVIEW_PORT,
  timeout: 600_000,
}

/** Exports and serves the browser preview, unless `PREVIEW_URL` names a running one. */
export function createPreviewConfig(): PlaywrightTestConfig {
  const runningPreviewUrl = process.env.PREVIEW_URL
  return {
    timeout: 180_000,
    expect: { timeout: 15_000 },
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
    webServer: runningPreviewUrl ? [] : STATIC_PREVIEW_SERVER,
  }
}
