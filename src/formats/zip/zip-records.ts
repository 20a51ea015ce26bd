// Signatures, lengths and field offsets of the zip records, from section 4.3 of PKWARE's APPNOTE.

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  lengthBytes: 30,
  offsets: { flags: 6, crc32: 14, compressedSize: 18, size: 22, nameLength: 26, extraLength: 28 },
}

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  lengthBytes: 46,
  offsets: {
    flags: 8,
    method: 10,
    crc32: 16,
    compressedSize: 20,
    size: 24,
    nameLength: 28,
    extraLength: 30,
    commentLength: 32,
    localHeaderOffset: 42,
  },
}

export const END_RECORD = {
  signature: 0x06054b50,
  lengthBytes: 22,
  offsets: { directorySize: 12, directoryOffset: 16 },
}

/** Its length includes the 20-byte locator between it and `END_RECORD`. */
export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  lengthBytes: 76,
  offsets: { directorySize: 40, directoryOffset: 48 },
}

/** Accesses the little-endian fields of a record. An offset past its end throws a `RangeError`. */
export class RecordView {
  private readonly view: DataView

  constructor(bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  }

  getUint16(offset: number): number {
    return this.view.getUint16(offset, true)
  }

  getUint32(offset: number): number {
    return this.view.getUint32(offset, true)
  }

  getUint64(offset: number): number {
    return this.getUint32(offset) + this.getUint32(offset + 4) * 2 ** 32
  }

  setUint16(offset: number, value: number): void {
    this.view.setUint16(offset, value, true)
  }

  setUint32(offset: number, value: number): void {
    this.view.setUint32(offset, value, true)
  }

  isRecord(layout: { signature: number; lengthBytes: number }): boolean {
    return this.view.byteLength >= layout.lengthBytes && this.getUint32(0) === layout.signature
  }
}
