import { defineConfig } from "@playwright/test"

import { createPreviewConfig } from "../../e2e/support/preview-config"

const LOCALES = { en: "en-GB", de: "de-DE" }
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
]

export default defineConfig(createPreviewConfig(), {
  outputDir: "../../test-results/screenshots",
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { locale, viewport, deviceScaleFactor: 2 },
    })),
  ),
})
