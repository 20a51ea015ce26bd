import { File } from "expo-file-system"
import { startActivityAsync } from "expo-intent-launcher"

import { expoFileViewer } from "@/device/expo/expo-file-viewer"

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }))

if (expoFileViewer.presentation !== "external") throw new Error('presentation must be "external"')
const { openFile } = expoFileViewer

test("passes a content URI with a read grant to another app", async () => {
  jest.spyOn(File.prototype, "contentUri", "get").mockReturnValue("content://files/plan.pdf")

  expect(await openFile("file:///plan.pdf", "application/pdf")).toBe("opened")
  expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
    data: "content://files/plan.pdf",
    type: "application/pdf",
    flags: 1,
  })
})

test("reports that no app can open the file", async () => {
  jest.mocked(startActivityAsync).mockRejectedValue(new Error("No Activity found"))

  expect(await openFile("file:///plan.dwg", "image/vnd.dwg")).toBe("unavailable")
})
