import { randomUUID } from "expo-crypto"
import { shareAsync } from "expo-sharing"
import { Linking, Platform } from "react-native"

import type { DeviceAdapters } from "@/device/device-adapters"
import { expoAppLifecycle } from "@/device/expo/expo-app-lifecycle"
import { expoAuthenticator } from "@/device/expo/expo-authenticator"
import { expoContactPicker } from "@/device/expo/expo-contact-picker"
import { expoDatePicker } from "@/device/expo/expo-date-picker"
import { expoDirectoryExporter } from "@/device/expo/expo-directory-exporter"
import { expoDocumentPicker } from "@/device/expo/expo-document-picker"
import { createExpoFileStore } from "@/device/expo/expo-file-store"
import { expoFileViewer } from "@/device/expo/expo-file-viewer"
import { expoImageProcessor } from "@/device/expo/expo-image-processor"
import { expoLocalization } from "@/device/expo/expo-localization"
import { createExpoNotificationScheduler } from "@/device/expo/expo-notification-scheduler"
import { createExpoPdfRasterizer } from "@/device/expo/expo-pdf-rasterizer"
import { createExpoPdfRenderer } from "@/device/expo/expo-pdf-renderer"
import { expoPhotoPicker } from "@/device/expo/expo-photo-picker"
import { expoScreenPrivacy } from "@/device/expo/expo-screen-privacy"
import { createExpoSqlDriver } from "@/device/expo/expo-sql-driver"
import { systemClock } from "@/device/expo/system-clock"

export function createExpoAdapters(): DeviceAdapters {
  const fileStore = createExpoFileStore()
  return {
    appLifecycle: expoAppLifecycle,
    authenticator: expoAuthenticator,
    clock: systemClock,
    contactPicker: expoContactPicker,
    datePicker: expoDatePicker,
    directoryExporter: Platform.OS === "android" ? expoDirectoryExporter : null,
    documentPicker: expoDocumentPicker,
    fileStore,
    fileViewer: expoFileViewer,
    imageProcessor: expoImageProcessor,
    linkOpener: {
      openSystemSettings: () => Linking.openSettings(),
      openUrl: (url) => Linking.openURL(url),
    },
    localization: expoLocalization,
    notificationScheduler: createExpoNotificationScheduler(),
    pdfRasterizer: createExpoPdfRasterizer(fileStore),
    pdfRenderer: createExpoPdfRenderer(),
    photoPicker: expoPhotoPicker,
    screenPrivacy: expoScreenPrivacy,
    shareSheet: { shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }) },
    sqlDriver: createExpoSqlDriver(fileStore.dataDirectoryUri),
    uuidGenerator: { createUuid: randomUUID },
  }
}
