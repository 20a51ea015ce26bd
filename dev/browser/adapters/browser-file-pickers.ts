import type { DocumentPicker } from "@/device/document-picker"
import {
  PICKER_DIRECTORY,
  type PhotoPicker,
  type PhotoPickResult,
  type PickedPhoto,
} from "@/device/photo-picker"
import { readImageMetadata } from "@/formats/image/read-image-metadata"

import { getDeviceState } from "../device-state"
import { browserFileStore, writeBlob, writeTemporaryBlob } from "./browser-file-store"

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

async function convertPhotoFile(file: File): Promise<PickedPhoto> {
  const { takenAt } = await readImageMetadata(new Uint8Array(await file.arrayBuffer()))
  const uri = browserFileStore.cacheDirectoryUri + PICKER_DIRECTORY + crypto.randomUUID()
  await writeBlob(uri, file)
  return { uri, takenAt }
}

async function choosePhotos({ multiple }: { multiple: boolean }): Promise<PhotoPickResult> {
  const files = await chooseFiles({ accept: "image/*", multiple })
  if (files.length === 0) return { status: "cancelled" }
  return { status: "picked", photos: await Promise.all(files.map(convertPhotoFile)) }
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
