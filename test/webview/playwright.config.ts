import { defineConfig } from "@playwright/test"

import { getChromiumPath } from "../../dev/server/chromium-path"

export default defineConfig({
  timeout: 60_000,
  reporter: "list",
  outputDir: "../../test-results/webview",
  use: {
    offline: true,
    launchOptions: { executablePath: getChromiumPath(), args: ["--disable-gpu"] },
  },
})
