import { buf as updateCrc32 } from "crc-32"
import { Inflate } from "fflate"

import { BYTES_PER_MEGABYTE } from "@/domain/limits"
import type { ZipEntry, ZipSource } from "@/formats/zip/zip-directory"
import { ZipError } from "@/formats/zip/zip-error"
import { LOCAL_HEADER, RecordView } from "@/formats/zip/zip-records"

const STORED_METHOD = 0
const DEFLATED_METHOD = 8

const STORED_CHUNK_BYTES = BYTES_PER_MEGABYTE
/** Deflate expands at most 1,032-fold, so one such chunk inflates to less than 17 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024

interface ChunkDecoder {
  inputChunkBytes: number
  decodeChunk: (input: Uint8Array, isFinal: boolean) => Uint8Array[]
}

function createInflateDecoder(entry: ZipEntry): ChunkDecoder {
  const outputChunks: Uint8Array[] = []
  const inflate = new Inflate((chunk) => outputChunks.push(chunk))
  return {
    inputChunkBytes: DEFLATED_CHUNK_BYTES,
    decodeChunk(input, isFinal) {
      try {
        inflate.push(input, isFinal)
      } catch (error) {
        throw new ZipError("damaged_entry", `"${entry.path}" has invalid deflate data`, error)
      }
      return outputChunks.splice(0)
    },
  }
}

function createDecoder(entry: ZipEntry): ChunkDecoder {
  if (entry.isEncrypted) throw new ZipError("unsupported_entry", `"${entry.path}" is encrypted`)
  if (entry.compressionMethod === DEFLATED_METHOD) return createInflateDecoder(entry)
  if (entry.compressionMethod === STORED_METHOD) {
    return { inputChunkBytes: STORED_CHUNK_BYTES, decodeChunk: (input) => [input] }
  }
  const message = `"${entry.path}" has compression method ${entry.compressionMethod}`
  throw new ZipError("unsupported_entry", message)
}

async function readRange(
  source: ZipSource,
  offsetBytes: number,
  lengthBytes: number,
): Promise<Uint8Array> {
  if (offsetBytes + lengthBytes > source.sizeBytes) {
    const message = `${lengthBytes} bytes at offset ${offsetBytes} exceed the file`
    throw new ZipError("damaged_entry", message)
  }
  return source.readBytes(offsetBytes, lengthBytes)
}

async function findContentOffset(source: ZipSource, entry: ZipEntry): Promise<number> {
  const { lengthBytes, offsets } = LOCAL_HEADER
  const header = new RecordView(await readRange(source, entry.localHeaderOffsetBytes, lengthBytes))
  if (!header.isRecord(LOCAL_HEADER)) {
    throw new ZipError("damaged_entry", `"${entry.path}" has no local header`)
  }
  const variableBytes = header.getUint16(offsets.nameLength) + header.getUint16(offsets.extraLength)
  return entry.localHeaderOffsetBytes + lengthBytes + variableBytes
}

/**
 * Passes an entry's content to `onChunk`, never more than its declared size. The chunks are valid
 * only if the call resolves, because size and CRC-32 are verified after the last one.
 */
export async function streamZipEntry(
  source: ZipSource,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const { inputChunkBytes, decodeChunk } = createDecoder(entry)
  const startBytes = await findContentOffset(source, entry)
  const endBytes = startBytes + entry.compressedSizeBytes
  let outputBytes = 0
  let signedCrc32 = 0

  for (let offsetBytes = startBytes; offsetBytes < endBytes; offsetBytes += inputChunkBytes) {
    const lengthBytes = Math.min(inputChunkBytes, endBytes - offsetBytes)
    const input = await readRange(source, offsetBytes, lengthBytes)
    for (const chunk of decodeChunk(input, offsetBytes + lengthBytes === endBytes)) {
      outputBytes += chunk.length
      if (outputBytes > entry.sizeBytes) {
        const message = `"${entry.path}" exceeds its declared size of ${entry.sizeBytes} bytes`
        throw new ZipError("size_exceeded", message)
      }
      signedCrc32 = updateCrc32(chunk, signedCrc32)
      await onChunk(chunk)
    }
  }

  if (outputBytes !== entry.sizeBytes || signedCrc32 >>> 0 !== entry.crc32) {
    throw new ZipError("damaged_entry", `"${entry.path}" does not match its size or CRC-32`)
  }
}
