import { expoPhotoPicker } from "@/device/expo/expo-photo-picker"
import { requireModuleMock } from "@test/require-module-mock"

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}))

const imagePicker = requireModuleMock<typeof import("expo-image-picker")>("expo-image-picker")
const PICKED_RESULT = { canceled: false, assets: [{ uri: "file:///a.heic" }] }
const EXPECTED_PHOTOS = [{ uri: "file:///a.heic", takenAt: null }]

beforeEach(() => {
  jest.clearAllMocks()
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
})

describe("takePhoto", () => {
  test("returns the captured photo", async () => {
    imagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT)

    expect(await expoPhotoPicker.takePhoto()).toEqual({ status: "picked", photos: EXPECTED_PHOTOS })
  })

  test("reports a cancelled camera", async () => {
    imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null })

    expect(await expoPhotoPicker.takePhoto()).toEqual({ status: "cancelled" })
  })

  test("does not open the camera without the permission", async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

    expect(await expoPhotoPicker.takePhoto()).toEqual({ status: "denied" })
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled()
  })

  test("reports the denied storage permission of Android 7 to 9", async () => {
    const error = Object.assign(new Error("rejected"), { code: "ERR_USER_REJECTED_PERMISSIONS" })
    imagePicker.launchCameraAsync.mockRejectedValue(error)

    expect(await expoPhotoPicker.takePhoto()).toEqual({ status: "denied" })
  })

  test("rejects when the device has no camera", async () => {
    imagePicker.launchCameraAsync.mockRejectedValue(new Error("Camera not available"))

    await expect(expoPhotoPicker.takePhoto()).rejects.toThrow("Camera not available")
  })
})

describe("pickPhotos", () => {
  test("asks for no permission", async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT)

    expect(await expoPhotoPicker.pickPhotos()).toEqual({
      status: "picked",
      photos: EXPECTED_PHOTOS,
    })
    expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled()
  })

  test("requests several uncompressed photos with their EXIF data", async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT)

    await expoPhotoPicker.pickPhotos()

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, quality: 1, exif: true }),
    )
  })

  test.each([
    ["2027:03:15 09:30:00", "+01:00", "2027-03-15T08:30:00.000Z"],
    ["2027:03:15 09:30:00", undefined, new Date(2027, 2, 15, 9, 30).toISOString()],
    ["0000:00:00 00:00:00", undefined, null],
    ["0000:01:01 00:00:00", "+01:00", null],
    ["    :  :     :  :  ", undefined, null],
  ])("converts the EXIF time %j with offset %s", async (dateTime, offset, expectedTakenAt) => {
    const exif = { DateTimeOriginal: dateTime, OffsetTimeOriginal: offset }
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ exif }] })

    expect(await expoPhotoPicker.pickPhotos()).toMatchObject({
      photos: [{ takenAt: expectedTakenAt }],
    })
  })
})

test.each([
  ["an interrupted pick", PICKED_RESULT, EXPECTED_PHOTOS],
  ["no pick", null, []],
  ["a failed pick", { code: "ERR_FAILED", message: "failed" }, []],
])("getPendingPhotos converts %s", async (_description, pendingResult, expectedPhotos) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(pendingResult)

  expect(await expoPhotoPicker.getPendingPhotos()).toEqual(expectedPhotos)
})
