import { Zip, type ZipInputFile } from "fflate"

import { LOCAL_HEADER, RecordView } from "@/formats/zip/zip-records"

/** Without a Unix origin, Info-ZIP ignores the UTF-8 flag of an entry's name. */
const UNIX_ORIGIN = 3
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16
const DATA_DESCRIPTOR_FLAG = 0x0008
const DATA_DESCRIPTOR_BYTES = 16
const PADDING_FIELD_ID = 0xd935
const EMPTY_CHUNK = new Uint8Array(0)

/** fflate rejects a modification time outside these years. */
const MIN_TIME_MS = Date.UTC(1980, 0, 2)
const MAX_TIME_MS = Date.UTC(2099, 11, 30)

export interface StoredEntry {
  path: string
  /** Less than 4 GB. The zip as a whole may be larger. */
  sizeBytes: number
  crc32: number
  modifiedAt: string
}

/**
 * fflate leaves a local header's CRC and sizes at 0 and appends them in a data descriptor, which
 * streaming readers such as Java's ZipInputStream reject for stored entries. This fills them in and
 * pads the header by the descriptor's length, so that fflate's offsets hold without the descriptor.
 */
function completeLocalHeader(fflateHeader: Uint8Array, entry: StoredEntry): Uint8Array {
  const { offsets } = LOCAL_HEADER
  const header = new Uint8Array(fflateHeader.length + DATA_DESCRIPTOR_BYTES)
  header.set(fflateHeader)

  const view = new RecordView(header)
  view.setUint16(offsets.flags, view.getUint16(offsets.flags) & ~DATA_DESCRIPTOR_FLAG)
  view.setUint32(offsets.crc32, entry.crc32)
  view.setUint32(offsets.compressedSize, entry.sizeBytes)
  view.setUint32(offsets.size, entry.sizeBytes)
  view.setUint16(offsets.extraLength, DATA_DESCRIPTOR_BYTES)
  view.setUint16(fflateHeader.length, PADDING_FIELD_ID)
  view.setUint16(fflateHeader.length + 2, DATA_DESCRIPTOR_BYTES - 4)
  return header
}

/** Streams uncompressed entries whose size and CRC-32 are known, without inspecting their bytes. */
export class ZipWriter {
  private readonly outputChunks: Uint8Array[] = []
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error
    if (chunk.length > 0) this.outputChunks.push(chunk)
  })
  private readonly writeBytes: (bytes: Uint8Array) => Promise<void>

  constructor(writeBytes: (bytes: Uint8Array) => Promise<void>) {
    this.writeBytes = writeBytes
  }

  /** Calls `readChunk` with ascending offsets until it has returned `entry.sizeBytes` bytes. */
  async addEntry(
    entry: StoredEntry,
    readChunk: (offsetBytes: number) => Promise<Uint8Array>,
  ): Promise<void> {
    const file: ZipInputFile = {
      filename: entry.path,
      size: entry.sizeBytes,
      crc: entry.crc32,
      compression: 0,
      os: UNIX_ORIGIN,
      attrs: REGULAR_FILE_ATTRIBUTES,
      mtime: Math.min(Math.max(Date.parse(entry.modifiedAt), MIN_TIME_MS), MAX_TIME_MS),
    }
    this.zip.add(file)
    // fflate emits the local header together with the first chunk.
    file.ondata?.(null, EMPTY_CHUNK, false)
    await this.writeBytes(completeLocalHeader(this.takeOutput(), entry))

    let offsetBytes = 0
    while (offsetBytes < entry.sizeBytes) {
      const chunk = await readChunk(offsetBytes)
      offsetBytes += chunk.length
      if (chunk.length === 0 || offsetBytes > entry.sizeBytes) {
        throw new Error(`"${entry.path}" must have ${entry.sizeBytes} bytes, got ${offsetBytes}`)
      }
      // fflate only counts the chunk and passes it on.
      file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false)
      await this.writeBytes(this.takeOutput())
    }

    file.ondata?.(null, EMPTY_CHUNK, true)
    // Discards the data descriptor.
    this.takeOutput()
  }

  async writeCentralDirectory(): Promise<void> {
    this.zip.end()
    await this.writeBytes(this.takeOutput())
  }

  /** Returns the one chunk that fflate emitted for the last call. */
  private takeOutput(): Uint8Array {
    const chunk = this.outputChunks.pop()
    if (chunk === undefined || this.outputChunks.length > 0) {
      throw new Error("fflate must emit exactly one non-empty chunk per call")
    }
    return chunk
  }
}
