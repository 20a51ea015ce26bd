import { Directory, File, Paths } from "expo-file-system"

import { expoDirectoryExporter } from "@/device/expo/expo-directory-exporter"

const sourceFile = new File(Paths.cache, "backup.zip")
const pickedDirectory = new Directory(Paths.document, "picked")

beforeEach(() => {
  sourceFile.write("archive")
  pickedDirectory.create()
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(pickedDirectory)
})

afterEach(() => {
  jest.restoreAllMocks()
  pickedDirectory.delete()
})

test("copies the file into the picked directory", async () => {
  expect(await expoDirectoryExporter.copyToPickedDirectory(sourceFile.uri)).toBe("copied")
  expect(await new File(pickedDirectory, "backup.zip").text()).toBe("archive")
})

test("reports a cancelled picker", async () => {
  const error = Object.assign(new Error("cancelled"), { code: "ERR_PICKER_CANCELLED" })
  jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(error)

  expect(await expoDirectoryExporter.copyToPickedDirectory(sourceFile.uri)).toBe("cancelled")
})

test("rejects when access to the directory is denied", async () => {
  jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(new Error("EACCES"))

  await expect(expoDirectoryExporter.copyToPickedDirectory(sourceFile.uri)).rejects.toThrow(
    "EACCES",
  )
})

test("deletes an incomplete copy", async () => {
  jest.spyOn(File.prototype, "copy").mockImplementation(async () => {
    new File(pickedDirectory, "backup.zip").write("arch")
    throw new Error("ENOSPC")
  })

  await expect(expoDirectoryExporter.copyToPickedDirectory(sourceFile.uri)).rejects.toThrow(
    "ENOSPC",
  )
  expect(pickedDirectory.list()).toEqual([])
})

test("keeps an earlier file of the same name", async () => {
  const earlierFile = new File(pickedDirectory, "backup.zip")
  earlierFile.write("earlier")

  await expect(expoDirectoryExporter.copyToPickedDirectory(sourceFile.uri)).rejects.toThrow(
    "exists",
  )
  expect(await earlierFile.text()).toBe("earlier")
})
