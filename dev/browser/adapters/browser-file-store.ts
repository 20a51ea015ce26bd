import type { FileStore } from "@/device/file-store"
import { TEMPORARY_DIRECTORY } from "@/services/files/file-locations"

import { getDeviceState } from "../device-state"

// Each directory is a cache of the Cache API, named by its URI, and each file is an entry in it.
// public/file-store-worker.js serves these entries.
const ROOT_URI = `${location.origin}/device-files/`
const CACHE_DIRECTORY_URI = `${ROOT_URI}cache/`

function getDirectoryUri(fileUri: string): string {
  return new URL(".", fileUri).href
}

async function findBlob(uri: string): Promise<Blob | undefined> {
  const response = await caches.match(uri, { cacheName: getDirectoryUri(uri) })
  return response?.blob()
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri)
  if (blob === undefined) throw new Error(`No file exists at ${uri}`)
  return blob
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  // The browser detects image formats from their content, but displays a PDF only with its type.
  const contentType = uri.endsWith(".pdf") ? "application/pdf" : "application/octet-stream"
  const cache = await caches.open(getDirectoryUri(uri))
  await cache.put(uri, new Response(blob, { headers: { "Content-Type": contentType } }))
}

/** Stores the output of a picker or renderer in the directory that the app empties at launch. */
export async function writeTemporaryBlob(blob: Blob, extension = ""): Promise<string> {
  const uri = `${CACHE_DIRECTORY_URI}${TEMPORARY_DIRECTORY}${crypto.randomUUID()}${extension}`
  await writeBlob(uri, blob)
  return uri
}

async function deleteDirectory(directoryUri: string): Promise<void> {
  const prefix = directoryUri.endsWith("/") ? directoryUri : `${directoryUri}/`
  for (const cacheName of await caches.keys()) {
    if (cacheName.startsWith(prefix)) await caches.delete(cacheName)
  }
}

function assertFreeStorage(uri: string): void {
  if (getDeviceState().isStorageFull) throw new Error(`ENOSPC: no space left on device for ${uri}`)
}

async function copyToNewUri(sourceUri: string, destinationUri: string): Promise<void> {
  if (await findBlob(destinationUri)) throw new Error(`A file exists at ${destinationUri}`)
  await writeBlob(destinationUri, await readBlob(sourceUri))
}

async function deleteFile(uri: string): Promise<void> {
  const cache = await caches.open(getDirectoryUri(uri))
  if (!(await cache.delete(uri))) throw new Error(`No file exists at ${uri}`)
}

async function convertToBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer())
}

export const browserFileStore: FileStore = {
  dataDirectoryUri: `${ROOT_URI}data/`,
  cacheDirectoryUri: CACHE_DIRECTORY_URI,

  getFileSizeBytes: async (uri) => (await findBlob(uri))?.size ?? null,

  async getAvailableBytes() {
    if (getDeviceState().isStorageFull) return 0
    const { quota, usage = 0 } = await navigator.storage.estimate()
    return quota === undefined ? null : quota - usage
  },

  async listFileNames(directoryUri) {
    const cache = await caches.open(directoryUri)
    const requests = await cache.keys()
    return requests.map(({ url }) => decodeURIComponent(url.slice(directoryUri.length)))
  },

  readBytes: async (uri) => convertToBytes(await readBlob(uri)),

  async readBase64(uri) {
    const bytes = await convertToBytes(await readBlob(uri))
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))
  },

  async openReadHandle(uri) {
    const blob = await readBlob(uri)
    return {
      sizeBytes: blob.size,
      readBytes: (offsetBytes, lengthBytes) =>
        convertToBytes(blob.slice(offsetBytes, offsetBytes + lengthBytes)),
      close: async () => {},
    }
  },

  async openWriteHandle(uri) {
    assertFreeStorage(uri)
    await writeBlob(uri, new Blob())
    const chunks: Blob[] = []
    return {
      async writeBytes(bytes) {
        assertFreeStorage(uri)
        chunks.push(new Blob([bytes.slice()]))
      },
      close: () => writeBlob(uri, new Blob(chunks)),
    }
  },

  async copyFile(sourceUri, destinationUri) {
    assertFreeStorage(destinationUri)
    await copyToNewUri(sourceUri, destinationUri)
  },

  async moveFile(sourceUri, destinationUri) {
    await copyToNewUri(sourceUri, destinationUri)
    await deleteFile(sourceUri)
  },

  deleteFile,
  deleteDirectory,
}
