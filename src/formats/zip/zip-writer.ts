import { Zip, type ZipInputFile } from "fflate"

import { clampToRange } from "@/domain/geometry"
import { LOCAL_HEADER, RecordView } from "@/formats/zip/zip-records"

/** Without a Unix origin, Info-ZIP ignores the UTF-8 flag of an entry's name. */
const UNIX_ORIGIN = 3
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16
const DATA_DESCRIPTOR_FLAG = 0x0008
const DATA_DESCRIPTOR_BYTES = 16
const PADDING_FIELD_ID = 0xd935
const EMPTY_CHUNK = new Uint8Array(0)
const PLACEHOLDER_BYTES = 1024 * 1024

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
    mtime: clampToRange(Date.parse(modifiedAt), MIN_TIME_MS, MAX_TIME_MS),
  }
}

/** Encodes the records around uncompressed entries. The caller writes them and the content. */
export class ZipWriter {
  private readonly placeholder = new Uint8Array(PLACEHOLDER_BYTES)
  private readonly outputChunks: Uint8Array[] = []
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error
    this.outputChunks.push(chunk)
  })

  /** Returns the entry's local header, which exactly `entry.sizeBytes` bytes must follow. */
  addEntry(entry: StoredEntry): Uint8Array {
    const file = buildInputFile(entry)
    this.zip.add(file)
    // fflate needs only the length of the content, to calculate the offset of the next entry.
    for (
      let remainingBytes = entry.sizeBytes;
      remainingBytes > 0;
      remainingBytes -= PLACEHOLDER_BYTES
    ) {
      file.ondata?.(null, this.placeholder.subarray(0, remainingBytes), false)
    }
    file.ondata?.(null, EMPTY_CHUNK, true)
    return completeLocalHeader(this.takeFirstOutput(), entry)
  }

  /** Returns the central directory, which ends the zip. */
  finishZip(): Uint8Array {
    this.zip.end()
    return this.takeFirstOutput()
  }

  /** Returns the first chunk that fflate has emitted since the last call, and discards the others. */
  private takeFirstOutput(): Uint8Array {
    const chunk = this.outputChunks[0]
    if (chunk === undefined) throw new Error("fflate must emit its output synchronously")
    this.outputChunks.length = 0
    return chunk
  }
}
