import { Buffer } from "node:buffer"

export interface JpegDescription {
  widthPixels: number
  heightPixels: number
  /** Stored in a COM segment, so that images of equal size have different bytes. */
  comment: string
}

const MARKERS = {
  startOfImage: 0xffd8,
  comment: 0xfffe,
  quantizationTable: 0xffdb,
  baselineFrame: 0xffc0,
  progressiveFrame: 0xffc2,
  huffmanTable: 0xffc4,
  startOfScan: 0xffda,
  endOfImage: 0xffd9,
}

function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff]
}

function encodeSegment(marker: number, payload: number[]): number[] {
  return [...encodeUint16(marker), ...encodeUint16(payload.length + 2), ...payload]
}

/** Encodes a valid, uniformly grey JPEG. Each 8×8 block takes two zero bits. */
export function createJpegBytes({
  widthPixels = 800,
  heightPixels = 600,
  comment = "",
}: Partial<JpegDescription> = {}): Uint8Array {
  const singleCodeTable = [1, ...new Uint8Array(16)]
  const dimensions = [...encodeUint16(heightPixels), ...encodeUint16(widthPixels)]
  const blockCount = Math.ceil(widthPixels / 8) * Math.ceil(heightPixels / 8)
  const header = [
    ...encodeUint16(MARKERS.startOfImage),
    ...encodeSegment(MARKERS.comment, [...Buffer.from(comment)]),
    ...encodeSegment(MARKERS.quantizationTable, [0, ...new Uint8Array(64).fill(1)]),
    ...encodeSegment(MARKERS.baselineFrame, [8, ...dimensions, 1, 1, 0x11, 0]),
    ...encodeSegment(MARKERS.huffmanTable, [0x00, ...singleCodeTable, 0x10, ...singleCodeTable]),
    ...encodeSegment(MARKERS.startOfScan, [1, 1, 0, 0, 63, 0]),
  ]
  const bytes = new Uint8Array(header.length + Math.ceil(blockCount / 4) + 2)
  bytes.set(header)
  bytes.set(encodeUint16(MARKERS.endOfImage), bytes.length - 2)
  return bytes
}

/** Reads the header of any baseline or progressive JPEG. Throws for other data. */
export function describeJpeg(bytes: Uint8Array): JpegDescription {
  const buffer = Buffer.from(bytes)
  const isJpeg = buffer.length >= 2 && buffer.readUInt16BE(0) === MARKERS.startOfImage
  let comment = ""
  let offset = 2
  while (isJpeg && offset + 9 <= buffer.length) {
    const marker = buffer.readUInt16BE(offset)
    const endOffset = offset + 2 + buffer.readUInt16BE(offset + 2)
    if (marker === MARKERS.comment) comment = buffer.toString("utf8", offset + 4, endOffset)
    if (marker === MARKERS.baselineFrame || marker === MARKERS.progressiveFrame) {
      const heightPixels = buffer.readUInt16BE(offset + 5)
      return { widthPixels: buffer.readUInt16BE(offset + 7), heightPixels, comment }
    }
    offset = endOffset
  }
  throw new Error(`Cannot decode ${bytes.length} bytes as a JPEG`)
}
