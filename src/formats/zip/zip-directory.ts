import { strFromU8 } from "fflate"

import type { FileReadHandle } from "@/device/file-store"
import { BYTES_PER_MEGABYTE } from "@/domain/limits"
import { ZipError } from "@/formats/zip/zip-error"
import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  RecordView,
  ZIP64_END_RECORD,
} from "@/formats/zip/zip-records"

// docs/archive-format.md explains why no library reads the central directory.

const MAX_COMMENT_BYTES = 0xffff
/** About one million entries. */
const MAX_DIRECTORY_BYTES = 128 * BYTES_PER_MEGABYTE
const ENCRYPTION_FLAG = 0x0001
const ZIP64_FIELD_ID = 0x0001
const ZIP64_PLACEHOLDER = 0xffffffff

export type ZipSource = Pick<FileReadHandle, "sizeBytes" | "readBytes">

export interface ZipEntry {
  path: string
  isEncrypted: boolean
  compressionMethod: number
  crc32: number
  sizeBytes: number
  compressedSizeBytes: number
  localHeaderOffsetBytes: number
}

interface ByteRange {
  offsetBytes: number
  sizeBytes: number
}

/** Returns null unless the directory that the record at `recordIndex` describes ends right before it. */
function parseEndRecord(
  tail: Uint8Array,
  tailOffsetBytes: number,
  recordIndex: number,
): ByteRange | null {
  const zip64Index = Math.max(0, recordIndex - ZIP64_END_RECORD.lengthBytes)
  const zip64Record = new RecordView(tail.subarray(zip64Index, recordIndex))
  const record = new RecordView(tail.subarray(recordIndex))
  const isZip64 = zip64Record.isRecord(ZIP64_END_RECORD)
  const range = isZip64
    ? {
        offsetBytes: zip64Record.getUint64(ZIP64_END_RECORD.offsets.directoryOffset),
        sizeBytes: zip64Record.getUint64(ZIP64_END_RECORD.offsets.directorySize),
      }
    : {
        offsetBytes: record.getUint32(END_RECORD.offsets.directoryOffset),
        sizeBytes: record.getUint32(END_RECORD.offsets.directorySize),
      }
  const expectedEndBytes = tailOffsetBytes + (isZip64 ? zip64Index : recordIndex)
  return range.offsetBytes + range.sizeBytes === expectedEndBytes ? range : null
}

async function locateDirectory(source: ZipSource): Promise<ByteRange> {
  const maxTailBytes = ZIP64_END_RECORD.lengthBytes + END_RECORD.lengthBytes + MAX_COMMENT_BYTES
  const tailOffsetBytes = Math.max(0, source.sizeBytes - maxTailBytes)
  const tail = await source.readBytes(tailOffsetBytes, source.sizeBytes - tailOffsetBytes)
  const tailView = new RecordView(tail)
  for (let index = tail.length - END_RECORD.lengthBytes; index >= 0; index -= 1) {
    if (tailView.getUint32(index) !== END_RECORD.signature) continue
    // A truncated file can end in the record of a nested zip, such as a .docx attachment.
    const range = parseEndRecord(tail, tailOffsetBytes, index)
    if (range) return range
  }

  const head = new RecordView(await source.readBytes(0, LOCAL_HEADER.lengthBytes))
  const reason = head.isRecord(LOCAL_HEADER) ? "truncated" : "not_zip"
  throw new ZipError(reason, "The file has no end of central directory record")
}

/** Returns the data of the extra field `fieldId`, or no bytes when there is none. */
function findExtraField(extraBytes: Uint8Array, fieldId: number): Uint8Array {
  const view = new RecordView(extraBytes)
  let index = 0
  while (index + 4 <= extraBytes.length) {
    const endIndex = index + 4 + view.getUint16(index + 2)
    if (view.getUint16(index) === fieldId) return extraBytes.subarray(index + 4, endIndex)
    index = endIndex
  }
  return new Uint8Array(0)
}

function parseCentralHeader(bytes: Uint8Array): { entry: ZipEntry; lengthBytes: number } {
  const { offsets } = CENTRAL_HEADER
  const header = new RecordView(bytes)
  if (!header.isRecord(CENTRAL_HEADER)) throw new Error("Expected a central directory header")

  const nameEndIndex = CENTRAL_HEADER.lengthBytes + header.getUint16(offsets.nameLength)
  const extraEndIndex = nameEndIndex + header.getUint16(offsets.extraLength)
  let zip64ValueCount = 0

  /** The ZIP64 field holds only the values that overflow, in the order of the calls below. */
  function readWideValue(offset: number): number {
    const value = header.getUint32(offset)
    if (value !== ZIP64_PLACEHOLDER) return value
    const zip64Field = findExtraField(bytes.subarray(nameEndIndex, extraEndIndex), ZIP64_FIELD_ID)
    zip64ValueCount += 1
    return new RecordView(zip64Field).getUint64((zip64ValueCount - 1) * 8)
  }

  const name = strFromU8(bytes.subarray(CENTRAL_HEADER.lengthBytes, nameEndIndex))
  const entry = {
    // PowerShell 5 writes backslashes.
    path: name.replaceAll("\\", "/"),
    isEncrypted: (header.getUint16(offsets.flags) & ENCRYPTION_FLAG) !== 0,
    compressionMethod: header.getUint16(offsets.method),
    crc32: header.getUint32(offsets.crc32),
    sizeBytes: readWideValue(offsets.size),
    compressedSizeBytes: readWideValue(offsets.compressedSize),
    localHeaderOffsetBytes: readWideValue(offsets.localHeaderOffset),
  }
  return { entry, lengthBytes: extraEndIndex + header.getUint16(offsets.commentLength) }
}

function parseDirectory(directory: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = []
  let index = 0
  while (index < directory.length) {
    const { entry, lengthBytes } = parseCentralHeader(directory.subarray(index))
    entries.push(entry)
    index += lengthBytes
  }
  if (index > directory.length) throw new Error("The last header exceeds the central directory")
  return entries
}

/** Reads the central directory. Rejects with a `ZipError` unless `source` is a complete zip. */
export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  const { offsetBytes, sizeBytes } = await locateDirectory(source)
  if (sizeBytes > MAX_DIRECTORY_BYTES) {
    const message = `The central directory must have at most ${MAX_DIRECTORY_BYTES} bytes, got ${sizeBytes}`
    throw new ZipError("damaged_directory", message)
  }
  const directory = await source.readBytes(offsetBytes, sizeBytes)
  try {
    return parseDirectory(directory)
  } catch (error) {
    throw new ZipError("damaged_directory", "The central directory is malformed", error)
  }
}
