import { expoImageProcessor } from "@/device/expo/expo-image-processor"

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }))
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}))

const { Image } = jest.requireMock<{ Image: Record<"loadAsync" | "clearDiskCache", jest.Mock> }>(
  "expo-image",
)
const decodedImage = { release: jest.fn() }
const renderedImage = { saveAsync: jest.fn(), release: jest.fn() }
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => renderedImage,
  release: jest.fn(),
}
const SOURCE_URI = "file:///source.heic"
const OPTIONS = { maxEdgePixels: 640, quality: 0.8 }
const REGION = { leftPixels: 10, topPixels: 20, widthPixels: 400, heightPixels: 300 }

beforeEach(() => {
  jest.clearAllMocks()
  Image.loadAsync.mockResolvedValue(decodedImage)
  renderedImage.saveAsync.mockResolvedValue({ uri: "file:///out.jpg", width: 480, height: 640 })
})

describe("createJpeg", () => {
  test("returns the re-encoded file", async () => {
    const file = await expoImageProcessor.createJpeg(SOURCE_URI, OPTIONS)

    expect(file).toEqual({ uri: "file:///out.jpg", widthPixels: 480, heightPixels: 640 })
    expect(renderedImage.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 })
  })

  test("bounds both edges while decoding", async () => {
    await expoImageProcessor.createJpeg(SOURCE_URI, OPTIONS)

    expect(Image.loadAsync).toHaveBeenCalledWith(
      { uri: SOURCE_URI },
      { maxWidth: 640, maxHeight: 640 },
    )
  })

  test("leaves no copy in the disk cache", async () => {
    await expoImageProcessor.createJpeg(SOURCE_URI, OPTIONS)

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1)
  })

  test("rejects an image that cannot be decoded", async () => {
    Image.loadAsync.mockRejectedValue(new Error("Failed to load"))

    await expect(expoImageProcessor.createJpeg(SOURCE_URI, OPTIONS)).rejects.toThrow(
      "Failed to load",
    )
  })

  test("releases every native object when saving fails", async () => {
    renderedImage.saveAsync.mockRejectedValue(new Error("ENOSPC"))

    await expect(expoImageProcessor.createJpeg(SOURCE_URI, OPTIONS)).rejects.toThrow("ENOSPC")

    expect(decodedImage.release).toHaveBeenCalledTimes(1)
    expect(mockContext.release).toHaveBeenCalledTimes(1)
    expect(renderedImage.release).toHaveBeenCalledTimes(1)
  })
})

describe("createCroppedJpegs", () => {
  test("decodes the image once for all regions", async () => {
    const files = await expoImageProcessor.createCroppedJpegs(SOURCE_URI, [REGION, REGION], OPTIONS)

    expect(files).toHaveLength(2)
    expect(Image.loadAsync).toHaveBeenCalledTimes(1)
  })

  test("crops a small region without enlarging it", async () => {
    await expoImageProcessor.createCroppedJpegs(SOURCE_URI, [REGION], OPTIONS)

    expect(mockContext.crop).toHaveBeenCalledWith({
      originX: 10,
      originY: 20,
      width: 400,
      height: 300,
    })
    expect(mockContext.resize).not.toHaveBeenCalled()
  })

  test("reduces the long edge of a large region", async () => {
    const regions = [{ ...REGION, heightPixels: 900 }]

    await expoImageProcessor.createCroppedJpegs(SOURCE_URI, regions, OPTIONS)

    expect(mockContext.resize).toHaveBeenCalledWith({ height: 640 })
  })
})
