import { createExpoFileStore } from "@/device/expo/expo-file-store"
import type { FileStore } from "@/device/file-store"
import { FakeFileStore } from "@test/fakes/fake-file-store"

// The Expo store runs on the in-memory native module that expo-file-system ships for Jest.

test("the data directory is the one that the iOS plugin excludes from backups", () => {
  expect(createExpoFileStore().dataDirectoryUri).toBe("file:///mock/document/baufolio/")
})

describe.each([
  ["createExpoFileStore", createExpoFileStore],
  ["FakeFileStore", (): FileStore => new FakeFileStore()],
])("FileStore contract of %s", (_name, createFileStore) => {
  const fileStore = createFileStore()
  const directoryUri = `${fileStore.dataDirectoryUri}contract/`
  const sourceUri = `${directoryUri}source.bin`
  const destinationUri = `${directoryUri}nested/child/destination.bin`
  const missingUri = `${directoryUri}missing.bin`

  async function writeChunks(uri: string, chunks: number[][]): Promise<void> {
    const handle = await fileStore.openWriteHandle(uri)
    for (const chunk of chunks) await handle.writeBytes(Uint8Array.from(chunk))
    await handle.close()
  }

  async function readByteValues(uri: string): Promise<number[]> {
    return [...(await fileStore.readBytes(uri))]
  }

  beforeEach(async () => {
    await fileStore.deleteDirectory(directoryUri)
    await writeChunks(sourceUri, [[1, 2, 3]])
  })

  test("appends chunks to a file in a new directory", async () => {
    await writeChunks(destinationUri, [[1, 2], [3], [4]])

    expect(await readByteValues(destinationUri)).toEqual([1, 2, 3, 4])
  })

  test("truncates an existing file when opening it for writing", async () => {
    await writeChunks(sourceUri, [[9]])

    expect(await readByteValues(sourceUri)).toEqual([9])
  })

  test("rejects a write to a closed handle", async () => {
    const handle = await fileStore.openWriteHandle(destinationUri)
    await handle.close()

    await expect(handle.writeBytes(Uint8Array.of(1))).rejects.toThrow("closed")
  })

  test.each([
    [1, 1, [2]],
    [1, 10, [2, 3]],
    [3, 1, []],
  ])("reads from offset %i up to %i bytes", async (offsetBytes, lengthBytes, expectedBytes) => {
    const handle = await fileStore.openReadHandle(sourceUri)

    expect([...(await handle.readBytes(offsetBytes, lengthBytes))]).toEqual(expectedBytes)
  })

  test("reads a file as base64", async () => {
    expect(await fileStore.readBase64(sourceUri)).toBe("AQID")
  })

  test("reports the size of a file", async () => {
    expect(await fileStore.getFileSizeBytes(sourceUri)).toBe(3)
    expect((await fileStore.openReadHandle(sourceUri)).sizeBytes).toBe(3)
  })

  test("reports null as the size of a missing file", async () => {
    expect(await fileStore.getFileSizeBytes(missingUri)).toBeNull()
  })

  test("lists decoded file names without subdirectories", async () => {
    await writeChunks(directoryUri + encodeURIComponent("Süd #1 5%.zip"), [])
    await writeChunks(destinationUri, [])

    expect((await fileStore.listFileNames(directoryUri)).sort()).toEqual([
      "Süd #1 5%.zip",
      "source.bin",
    ])
  })

  test("lists no files in a missing directory", async () => {
    expect(await fileStore.listFileNames(`${directoryUri}missing/`)).toEqual([])
  })

  test.each([
    ["copyFile", 3],
    ["moveFile", null],
  ] as const)("%s leaves a source of size %s", async (methodName, expectedSourceSizeBytes) => {
    await fileStore[methodName](sourceUri, destinationUri)

    expect(await readByteValues(destinationUri)).toEqual([1, 2, 3])
    expect(await fileStore.getFileSizeBytes(sourceUri)).toBe(expectedSourceSizeBytes)
  })

  test.each(["copyFile", "moveFile"] as const)("%s never overwrites", async (methodName) => {
    await writeChunks(destinationUri, [[9]])

    await expect(fileStore[methodName](sourceUri, destinationUri)).rejects.toThrow("already exists")
    expect(await readByteValues(destinationUri)).toEqual([9])
  })

  test.each(["readBytes", "openReadHandle", "deleteFile", "copyFile", "moveFile"] as const)(
    "%s rejects a missing file",
    async (methodName) => {
      await expect(fileStore[methodName](missingUri, destinationUri)).rejects.toThrow("not exist")
    },
  )

  test("deletes a directory recursively", async () => {
    await writeChunks(destinationUri, [[9]])

    await fileStore.deleteDirectory(`${directoryUri}nested/`)

    expect(await fileStore.getFileSizeBytes(destinationUri)).toBeNull()
    expect(await fileStore.getFileSizeBytes(sourceUri)).toBe(3)
  })

  test("ignores the deletion of a missing directory", async () => {
    await expect(fileStore.deleteDirectory(`${directoryUri}missing/`)).resolves.toBeUndefined()
  })
})
