import type { AppLifecycle } from "@/device/app-lifecycle"
import type { Authenticator } from "@/device/authenticator"
import type { Clock } from "@/device/clock"
import type { ContactPicker } from "@/device/contact-picker"
import type { DatePicker } from "@/device/date-picker"
import type { DirectoryExporter } from "@/device/directory-exporter"
import type { DocumentPicker } from "@/device/document-picker"
import type { FileStore } from "@/device/file-store"
import type { FileViewer } from "@/device/file-viewer"
import type { ImageProcessor } from "@/device/image-processor"
import type { LinkOpener } from "@/device/link-opener"
import type { Localization } from "@/device/localization"
import type { NotificationScheduler } from "@/device/notification-scheduler"
import type { PdfRasterizer } from "@/device/pdf-rasterizer"
import type { PdfRenderer } from "@/device/pdf-renderer"
import type { PhotoPicker } from "@/device/photo-picker"
import type { ScreenPrivacy } from "@/device/screen-privacy"
import type { ShareSheet } from "@/device/share-sheet"
import type { SqlDriver } from "@/device/sql-driver"
import type { UuidGenerator } from "@/device/uuid-generator"

/** Every capability that differs between a phone, the browser preview and a test. */
export interface DeviceAdapters {
  appLifecycle: AppLifecycle
  authenticator: Authenticator
  clock: Clock
  contactPicker: ContactPicker
  datePicker: DatePicker
  /** Null on iOS, where the share sheet offers "Save to Files". */
  directoryExporter: DirectoryExporter | null
  documentPicker: DocumentPicker
  fileStore: FileStore
  fileViewer: FileViewer
  imageProcessor: ImageProcessor
  linkOpener: LinkOpener
  localization: Localization
  notificationScheduler: NotificationScheduler
  pdfRasterizer: PdfRasterizer
  pdfRenderer: PdfRenderer
  photoPicker: PhotoPicker
  screenPrivacy: ScreenPrivacy
  shareSheet: ShareSheet
  sqlDriver: SqlDriver
  uuidGenerator: UuidGenerator
}
