import { buf as calculateCrc32 } from "crc-32"

import { saveDefectPin } from "@/database/repositories/defect-pin-repository"
import { insertProjectRecords } from "@/database/repositories/import-repository"
import type { DeviceAdapters } from "@/device/device-adapters"
import { getCalendarDate } from "@/domain/calendar-date"
import { type Attachment, JPEG_MIME_TYPE } from "@/domain/entities/attachment"
import type { Defect } from "@/domain/entities/defect"
import { createFileUri, resolveStoredUri } from "@/services/files/file-locations"
import type { ServiceContext } from "@/services/service-context"

import { readBlob, writeBlob, writeTemporaryBlob } from "../browser/adapters/browser-file-store"
import { renderPhoto, type Scene } from "../pictures/canvas-drawing"
import * as detailScenes from "../pictures/detail-scenes"
import { addSampleDrawing } from "../sample/sample-documents"
import { createSeededRandom } from "../seeded-random"
import { generateProjectRecords } from "./generate-project-records"
import type { GeneratorOptions } from "./generator-context"

const DEFECTS_PER_PIN = 10

/** Small enough that thousands of copies fit the browser's storage. */
const PHOTO_OPTIONS = { maxEdgePixels: 320, quality: 0.7 }

interface EncodedPhoto {
  blob: Blob
  crc32: number
  widthPixels: number
  heightPixels: number
}

async function encodePhoto(
  { imageProcessor, fileStore }: DeviceAdapters,
  scene: Scene,
): Promise<EncodedPhoto> {
  const sourceUri = await writeTemporaryBlob(await renderPhoto(scene))
  const { uri, widthPixels, heightPixels } = await imageProcessor.createJpeg(
    sourceUri,
    PHOTO_OPTIONS,
  )
  const crc32 = calculateCrc32(await fileStore.readBytes(uri)) >>> 0
  return { blob: await readBlob(uri), crc32, widthPixels, heightPixels }
}

/** Writes `photo` as both file and thumbnail, and returns its row. */
async function storeDefectPhoto(
  adapters: DeviceAdapters,
  defect: Defect,
  { blob, crc32, widthPixels, heightPixels }: EncodedPhoto,
): Promise<Attachment> {
  const fileUri = createFileUri(adapters, ".jpg")
  const thumbnailUri = createFileUri(adapters, ".jpg")
  await writeBlob(resolveStoredUri(adapters.fileStore, fileUri), blob)
  await writeBlob(resolveStoredUri(adapters.fileStore, thumbnailUri), blob)
  return {
    id: adapters.uuidGenerator.createUuid(),
    projectId: defect.projectId,
    ownerType: "defect",
    ownerId: defect.id,
    defectEventId: null,
    kind: "photo",
    sortIndex: defect.number,
    title: null,
    originalFileName: `IMG_${defect.number}.jpg`,
    mimeType: JPEG_MIME_TYPE,
    fileUri,
    sizeBytes: blob.size,
    crc32,
    thumbnailUri,
    thumbnailSizeBytes: blob.size,
    thumbnailCrc32: crc32,
    widthPixels,
    heightPixels,
    markup: [],
    takenAt: null,
    createdAt: defect.createdAt,
  }
}

/** Adds a generated project with one photo per defect and a drawing with a tenth of them pinned. */
export async function loadLargeDataSet(
  context: ServiceContext,
  { seed, recordCount }: Pick<GeneratorOptions, "seed" | "recordCount">,
): Promise<void> {
  const { adapters, database } = context
  const { getFraction, pickItem } = createSeededRandom(seed)
  const records = generateProjectRecords({
    seed,
    recordCount,
    today: getCalendarDate(adapters.clock.getCurrentTime()),
    createUuid: () => adapters.uuidGenerator.createUuid(),
  })

  const photos = await Promise.all(
    Object.values(detailScenes).map((scene) => encodePhoto(adapters, scene)),
  )
  const attachments: Attachment[] = []
  for (const defect of records.defects) {
    attachments.push(await storeDefectPhoto(adapters, defect, pickItem(photos)))
  }
  await database.runTransaction((transaction) =>
    insertProjectRecords(transaction, { ...records, attachments }),
  )

  const drawingId = await addSampleDrawing({
    ...context,
    language: "en",
    projectId: records.project.id,
  })
  await database.runTransaction(async (transaction) => {
    for (const defect of records.defects.filter(({ number }) => number % DEFECTS_PER_PIN === 0)) {
      const position = {
        xFraction: 0.14 + 0.72 * getFraction(),
        yFraction: 0.16 + 0.68 * getFraction(),
      }
      await saveDefectPin(transaction, { defectId: defect.id, drawingId, ...position })
    }
  })
}
