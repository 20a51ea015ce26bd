import { getDocumentAsync } from "expo-document-picker"

import { expoDocumentPicker } from "@/device/expo/expo-document-picker"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

const ASSET = { uri: "content://documents/1", name: "plan.pdf", lastModified: 0 }

test("returns the picked document", async () => {
  const assets = [{ ...ASSET, mimeType: "application/pdf", size: 12 }]
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets })

  expect(await expoDocumentPicker.pickDocument()).toEqual({
    uri: "content://documents/1",
    fileName: "plan.pdf",
    mimeType: "application/pdf",
    sizeBytes: 12,
  })
})

test("returns null for the metadata that the provider omits", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] })

  expect(await expoDocumentPicker.pickDocument()).toMatchObject({ mimeType: null, sizeBytes: null })
})

test("offers every file type and makes no cache copy", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] })

  await expoDocumentPicker.pickDocument()

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: false })
})

test("returns null when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await expoDocumentPicker.pickDocument()).toBeNull()
})

test("rejects when the provider fails", async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error("Failed to read"))

  await expect(expoDocumentPicker.pickDocument()).rejects.toThrow("Failed to read")
})
