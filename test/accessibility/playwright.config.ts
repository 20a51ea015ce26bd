import { defineConfig } from "@playwright/test"

import { createPreviewConfig } from "../../e2e/support/preview-config"

export default defineConfig(createPreviewConfig(), {
  testMatch: "*.spec.ts",
  outputDir: "../../test-results/accessibility",
  // The longest texts on the narrowest screen leave the least room for controls.
  use: { locale: "de-DE", viewport: { width: 320, height: 640 } },
})
