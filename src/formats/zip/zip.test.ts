import { Buffer } from "node:buffer"

import { buf as calculateCrc32 } from "crc-32"
import JSZip from "jszip"

import { listZipEntries, type ZipEntry, type ZipSource } from "@/formats/zip/zip-directory"
import { streamZipEntry } from "@/formats/zip/zip-entry-reader"
import { ZipWriter } from "@/formats/zip/zip-writer"

const MODIFIED_AT = "2027-03-15T12:00:00.000Z"

function encodeEntry(writer: ZipWriter, path: string, content: Buffer, modifiedAt = MODIFIED_AT) {
  const crc32 = calculateCrc32(content) >>> 0
  return [writer.addEntry({ path, sizeBytes: content.length, crc32, modifiedAt }), content]
}

function writeZip(contents: Record<string, string | Buffer>, modifiedAt?: string) {
  const writer = new ZipWriter()
  const chunks = Object.entries(contents).flatMap(([path, content]) =>
    encodeEntry(writer, path, Buffer.from(content), modifiedAt),
  )
  return Buffer.concat([...chunks, writer.finishZip()])
}

/** Reads as if `bytes` followed `skippedBytes` zero bytes. */
function createSource(bytes: Uint8Array, skippedBytes = 0): ZipSource {
  return {
    sizeBytes: skippedBytes + bytes.length,
    readBytes: async (offsetBytes, lengthBytes) => {
      const index = offsetBytes - skippedBytes
      const padding = Buffer.alloc(Math.max(0, -index))
      return Buffer.concat([padding, bytes.subarray(Math.max(0, index), index + lengthBytes)])
    },
  }
}

async function readLastEntry(source: ZipSource, overrides: Partial<ZipEntry> = {}) {
  const entry = (await listZipEntries(source)).at(-1)
  if (!entry) throw new Error("The zip has no entries")
  const chunks: Uint8Array[] = []
  await streamZipEntry(source, { ...entry, ...overrides }, async (chunk) => void chunks.push(chunk))
  return Buffer.concat(chunks)
}

function deflateWithJsZip(content: Buffer | string) {
  return new JSZip().file("a.txt", content).generateAsync({
    type: "uint8array",
    compression: "DEFLATE",
    streamFiles: true,
    comment: "Note",
  })
}

describe("ZipWriter", () => {
  test("writes a zip that JSZip reads, with umlauts in names", async () => {
    const bytes = writeZip({ "empty.txt": "", "Süd/Tür.txt": "hello" })

    const zip = await JSZip.loadAsync(bytes, { checkCRC32: true })

    expect(await zip.file("Süd/Tür.txt")?.async("string")).toBe("hello")
  })

  test("puts CRC and sizes in the local header and clears the data descriptor flag", () => {
    const bytes = writeZip({ "a.txt": "hello" })

    const crcAndSizes = [14, 18, 22].map((offset) => bytes.readUInt32LE(offset))

    expect(bytes.readUInt16LE(6)).toBe(0)
    expect(crcAndSizes).toEqual([0x3610a686, 5, 5])
  })

  test("starts the next local header right after an entry's content", () => {
    const bytes = writeZip({ "a.txt": "hello", "b.txt": "world" })

    expect(bytes.includes("helloPK\x03\x04")).toBe(true)
  })

  test.each(["1970-01-01T00:00:00.000Z", "2150-01-01T00:00:00.000Z"])(
    "accepts the modification time %s, which a zip cannot hold",
    async (modifiedAt) => {
      const bytes = writeZip({ "a.txt": "hello" }, modifiedAt)

      expect(String(await readLastEntry(createSource(bytes)))).toBe("hello")
    },
  )
})

describe("ZIP64", () => {
  test("an entry that starts beyond 4 GB is read back", async () => {
    const writer = new ZipWriter()
    const sizeBytes = 2 * 1024 ** 3
    let skippedBytes = 0
    for (const path of ["a.bin", "b.bin"]) {
      const header = writer.addEntry({ path, sizeBytes, crc32: 0, modifiedAt: MODIFIED_AT })
      skippedBytes += header.length + sizeBytes
    }
    const tail = Buffer.concat([
      ...encodeEntry(writer, "last.txt", Buffer.from("hello")),
      writer.finishZip(),
    ])

    expect(String(await readLastEntry(createSource(tail, skippedBytes)))).toBe("hello")
  })

  test("more than 65,535 entries are read back", async () => {
    const contents = Array.from({ length: 65_537 }, (_, index) => [`${index}.txt`, ""] as const)
    const bytes = writeZip(Object.fromEntries(contents))

    expect((await listZipEntries(createSource(bytes))).length).toBe(65_537)
  })
})

describe("reading", () => {
  test("returns a nested zip byte for byte", async () => {
    const docx = writeZip({ "word/document.xml": "<w/>" })
    const bytes = writeZip({ "letter.docx": docx })

    expect(await readLastEntry(createSource(bytes))).toEqual(docx)
  })

  test("reports a file that is cut right after a nested zip as truncated", async () => {
    const docx = writeZip({ "word/document.xml": "<w/>" })
    const bytes = writeZip({ "letter.docx": docx })
    const source = createSource(bytes.subarray(0, bytes.indexOf(docx) + docx.length))

    await expect(listZipEntries(source)).rejects.toMatchObject({ reason: "truncated" })
  })

  test("inflates an entry of several chunks that has a data descriptor", async () => {
    const text = Array.from({ length: 30_000 }, (_, index) => index * 7919).join()

    expect(String(await readLastEntry(createSource(await deflateWithJsZip(text))))).toBe(text)
  })

  test.each<[string, Partial<ZipEntry>]>([
    ["size_exceeded", { sizeBytes: 4 }],
    ["damaged_entry", { sizeBytes: 6 }],
    ["damaged_entry", { crc32: 1 }],
    ["damaged_entry", { localHeaderOffsetBytes: 1 }],
    ["damaged_entry", { compressedSizeBytes: 10_000 }],
    ["unsupported_entry", { isEncrypted: true }],
    ["unsupported_entry", { compressionMethod: 14 }],
  ])("rejects with %s for an entry with %j", async (reason, overrides) => {
    const source = createSource(await deflateWithJsZip("hello"))

    await expect(readLastEntry(source, overrides)).rejects.toMatchObject({ reason })
  })
})
