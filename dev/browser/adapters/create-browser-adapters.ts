import type { DeviceAdapters } from "@/device/device-adapters"
import { expoLocalization } from "@/device/expo/expo-localization"
import { createPdfjsRasterizer } from "@/device/pdfjs/create-pdfjs-rasterizer"

import { browserAuthenticator } from "./browser-authenticator"
import { browserContactPicker } from "./browser-contact-picker"
import { browserDatePicker } from "./browser-date-picker"
import { browserDocumentPicker, browserPhotoPicker } from "./browser-file-pickers"
import { browserFileStore } from "./browser-file-store"
import { browserFileViewer } from "./browser-file-viewer"
import { browserImageProcessor } from "./browser-image-processor"
import { browserAppLifecycle, browserClock } from "./browser-lifecycle"
import { browserNotificationScheduler } from "./browser-notification-scheduler"
import { browserPdfRenderer } from "./browser-pdf-renderer"
import { browserShareSheet } from "./browser-share-sheet"
import { browserSqlDriver } from "./browser-sql-driver"

export function createBrowserAdapters(): DeviceAdapters {
  return {
    appLifecycle: browserAppLifecycle,
    authenticator: browserAuthenticator,
    clock: browserClock,
    contactPicker: browserContactPicker,
    datePicker: browserDatePicker,
    directoryExporter: null,
    documentPicker: browserDocumentPicker,
    fileStore: browserFileStore,
    fileViewer: browserFileViewer,
    imageProcessor: browserImageProcessor,
    linkOpener: {
      openSystemSettings: async () => location.replace("#device-controls"),
      openUrl: async (url) => location.assign(url),
    },
    localization: expoLocalization,
    notificationScheduler: browserNotificationScheduler,
    pdfRasterizer: createPdfjsRasterizer(browserFileStore),
    pdfRenderer: browserPdfRenderer,
    photoPicker: browserPhotoPicker,
    // A browser has no app switcher.
    screenPrivacy: { setProtectionEnabled: async () => {} },
    shareSheet: browserShareSheet,
    sqlDriver: browserSqlDriver,
    uuidGenerator: { createUuid: () => crypto.randomUUID() },
  }
}
