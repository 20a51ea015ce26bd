import { defineConfig } from "@playwright/test"

import { createPreviewConfig } from "./e2e/support/preview-config"

export default defineConfig(createPreviewConfig(), { testDir: "e2e", fullyParallel: true })
