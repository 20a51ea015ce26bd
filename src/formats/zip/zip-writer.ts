import { Zip, type ZipInputFile } from "fflate"

import { clamp } from "@/domain/geometry"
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

function buildInputFile({ path, sizeBytes, crc32, modifiedAt }: StoredEntry): ZipInputFile {
  return {
    filename: path,
    size: sizeBytes,
    crc: crc32,
    compression: 0,
    os: UNIX_ORIGIN,
    attrs: REGULAR_FILE_ATTRIBUTES,
    mtime: clamp(Date.parse(modifiedAt), MIN_TIME_MS, MAX_TIME_MS),
  }
}

/** Streams uncompressed entries whose size and CRC-32 are known, without inspecting their bytes. */
export class ZipWriter {
  private readonly outputChunks: Uint8Array[] = []
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error
    this.outputChunks.push(chunk)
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
    const { path, sizeBytes } = entry
    const file = buildInputFile(entry)
    this.zip.add(file)

    let offsetBytes = 0
    do {
      const chunk = sizeBytes === 0 ? EMPTY_CHUNK : await readChunk(offsetBytes)
      const isFirstChunk = offsetBytes === 0
      offsetBytes += chunk.length
      const isLastChunk = offsetBytes === sizeBytes
      if (offsetBytes > sizeBytes || (chunk.length === 0 && !isLastChunk)) {
        throw new Error(`"${path}" must have ${sizeBytes} bytes, got ${offsetBytes}`)
      }

      // fflate emits the local header before the first chunk, and a data descriptor after the last.
      file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isLastChunk)
      const firstOutput = this.takeFirstOutput()
      if (isFirstChunk) await this.writeBytes(completeLocalHeader(firstOutput, entry))
      await this.writeBytes(chunk)
    } while (offsetBytes < sizeBytes)
  }

  async writeCentralDirectory(): Promise<void> {
    this.zip.end()
    await this.writeBytes(this.takeFirstOutput())
  }

  /** Returns the first chunk that fflate has emitted since the last call, and discards the others. */
  private takeFirstOutput(): Uint8Array {
    const chunk = this.outputChunks[0]
    if (chunk === undefined) throw new Error("fflate must emit its output synchronously")
    this.outputChunks.length = 0
    return chunk
  }
}
