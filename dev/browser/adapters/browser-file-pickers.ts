import { parse as parseExif } from "exifr"

import type { DocumentPicker } from "@/device/document-picker"
import type { PhotoPicker, PhotoPickResult } from "@/device/photo-picker"

import { getDeviceState } from "../device-state"
import { writeTemporaryBlob } from "./browser-file-store"

/** Resolves with no files when the chooser is cancelled. */
function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(
    document.createElement("input"),
    { type: "file", hidden: true },
    options,
  )
  document.body.append(input)
  return new Promise((resolve) => {
    function handleClose(): void {
      resolve([...(input.files ?? [])])
      input.remove()
    }
    input.addEventListener("change", handleClose)
    input.addEventListener("cancel", handleClose)
    input.click()
  })
}

async function readTakenAt(file: File): Promise<string | null> {
  // The parser rejects an unknown format. Reporting such a file is the image processor's job.
  const tags = await parseExif(file, ["DateTimeOriginal"]).catch(() => undefined)
  const captureTime: unknown = tags?.DateTimeOriginal
  return captureTime instanceof Date ? captureTime.toISOString() : null
}

async function choosePhotos({ multiple }: { multiple: boolean }): Promise<PhotoPickResult> {
  const files = await chooseFiles({ accept: "image/*", multiple })
  if (files.length === 0) return { status: "cancelled" }
  const photos = await Promise.all(
    files.map(async (file) => ({
      uri: await writeTemporaryBlob(file),
      takenAt: await readTakenAt(file),
    })),
  )
  return { status: "picked", photos }
}

export const browserPhotoPicker: PhotoPicker = {
  async takePhoto() {
    if (getDeviceState().isCameraDenied) return { status: "denied" }
    return choosePhotos({ multiple: false })
  },

  async pickPhotos() {
    if (getDeviceState().isPhotoLibraryDenied) return { status: "denied" }
    return choosePhotos({ multiple: true })
  },

  getPendingPhotos: async () => [],
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles({})
    if (file === undefined) return null
    return {
      uri: await writeTemporaryBlob(file),
      fileName: file.name,
      mimeType: file.type || null,
      sizeBytes: file.size,
    }
  },
}
