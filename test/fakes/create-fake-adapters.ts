import type { DeviceAdapters } from "@/device/device-adapters"
import { FakeAppLifecycle } from "@test/fakes/fake-app-lifecycle"
import { FakeAuthenticator } from "@test/fakes/fake-authenticator"
import { FakeClock } from "@test/fakes/fake-clock"
import { FakeContactPicker } from "@test/fakes/fake-contact-picker"
import { FakeDatePicker } from "@test/fakes/fake-date-picker"
import { FakeDirectoryExporter } from "@test/fakes/fake-directory-exporter"
import { FakeDocumentPicker } from "@test/fakes/fake-document-picker"
import { FakeFileStore } from "@test/fakes/fake-file-store"
import { FakeFileViewer } from "@test/fakes/fake-file-viewer"
import { FakeImageProcessor } from "@test/fakes/fake-image-processor"
import { FakeLinkOpener } from "@test/fakes/fake-link-opener"
import { FakeLocalization } from "@test/fakes/fake-localization"
import { FakeNotificationScheduler } from "@test/fakes/fake-notification-scheduler"
import { FakePdfRasterizer } from "@test/fakes/fake-pdf-rasterizer"
import { FakePdfRenderer } from "@test/fakes/fake-pdf-renderer"
import { FakePhotoPicker } from "@test/fakes/fake-photo-picker"
import { FakeScreenPrivacy } from "@test/fakes/fake-screen-privacy"
import { FakeShareSheet } from "@test/fakes/fake-share-sheet"
import { InMemorySqlDriver } from "@test/fakes/in-memory-sql-driver"
import { SeededUuidGenerator } from "@test/fakes/seeded-uuid-generator"

export interface FakeAdapters extends DeviceAdapters {
  appLifecycle: FakeAppLifecycle
  authenticator: FakeAuthenticator
  clock: FakeClock
  contactPicker: FakeContactPicker
  datePicker: FakeDatePicker
  directoryExporter: FakeDirectoryExporter
  documentPicker: FakeDocumentPicker
  fileStore: FakeFileStore
  fileViewer: FakeFileViewer
  imageProcessor: FakeImageProcessor
  linkOpener: FakeLinkOpener
  localization: FakeLocalization
  notificationScheduler: FakeNotificationScheduler
  pdfRasterizer: FakePdfRasterizer
  pdfRenderer: FakePdfRenderer
  photoPicker: FakePhotoPicker
  screenPrivacy: FakeScreenPrivacy
  shareSheet: FakeShareSheet
  sqlDriver: InMemorySqlDriver
  uuidGenerator: SeededUuidGenerator
}

/** Creates one empty device. A test with two devices gives each its own `uuidSeed`. */
export function createFakeAdapters({ uuidSeed = 1 }: { uuidSeed?: number } = {}): FakeAdapters {
  const clock = new FakeClock()
  const fileStore = new FakeFileStore()
  return {
    appLifecycle: new FakeAppLifecycle(),
    authenticator: new FakeAuthenticator(),
    clock,
    contactPicker: new FakeContactPicker(),
    datePicker: new FakeDatePicker(),
    directoryExporter: new FakeDirectoryExporter(fileStore),
    documentPicker: new FakeDocumentPicker(fileStore),
    fileStore,
    fileViewer: new FakeFileViewer(),
    imageProcessor: new FakeImageProcessor(fileStore),
    linkOpener: new FakeLinkOpener(),
    localization: new FakeLocalization(),
    notificationScheduler: new FakeNotificationScheduler(clock),
    pdfRasterizer: new FakePdfRasterizer(fileStore),
    pdfRenderer: new FakePdfRenderer(fileStore),
    photoPicker: new FakePhotoPicker(fileStore),
    screenPrivacy: new FakeScreenPrivacy(),
    shareSheet: new FakeShareSheet(fileStore),
    sqlDriver: new InMemorySqlDriver(),
    uuidGenerator: new SeededUuidGenerator(uuidSeed),
  }
}
