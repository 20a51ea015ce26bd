import UPNG from "@pdf-lib/upng"
import { Directory, File, Paths } from "expo-file-system"

import { expoImageProcessor } from "@/device/expo/expo-image-processor"

jest.mock("expo-crypto", () => ({ randomUUID: () => "opaque" }))
jest.mock("expo-image", () => ({
  Image: { loadAsync: async () => mockDecodedImage, clearDiskCache: jest.fn() },
}))
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: (source: unknown) => mockManipulate(source) },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

const OPTIONS = { maxEdgePixels: 4096, quality: 0.85 }
const EDGE_PIXELS = 8

const mockDecodedImage = { release: jest.fn() }
const outputDirectory = new Directory(Paths.cache, "ImageManipulator")
let sourceRgba: number[]
let jpegInput: unknown

function savePng() {
  const pixels = Uint8Array.from(Array.from({ length: EDGE_PIXELS ** 2 }, () => sourceRgba).flat())
  const file = new File(outputDirectory, "output.png")
  file.write(new Uint8Array(UPNG.encode([pixels.buffer], EDGE_PIXELS, EDGE_PIXELS, 0)))
  return { uri: file.uri, width: EDGE_PIXELS, height: EDGE_PIXELS }
}

/** Records a file as the bytes of its last pixel, and an image reference as itself. */
async function saveJpeg(source: unknown) {
  jpegInput = typeof source === "string" ? [...(await new File(source).bytes())].slice(-4) : source
  return { uri: "file:///output.jpg", width: EDGE_PIXELS, height: EDGE_PIXELS }
}

function mockManipulate(source: unknown) {
  const renderedImage = {
    saveAsync: async ({ format }: { format: string }) =>
      format === "png" ? savePng() : saveJpeg(source),
    release: jest.fn(),
  }
  return {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => renderedImage,
    release: jest.fn(),
  }
}

beforeAll(() => outputDirectory.create())

test("a transparent PNG is encoded from white pixels", async () => {
  sourceRgba = [0, 0, 0, 0]

  await expoImageProcessor.createJpeg("file:///plan.png", OPTIONS)

  expect(jpegInput).toEqual([255, 255, 255, 255])
})

test("an opaque PNG is encoded without a copy", async () => {
  sourceRgba = [0, 0, 0, 255]

  await expoImageProcessor.createJpeg("file:///screenshot.png", OPTIONS)

  expect(jpegInput).toBe(mockDecodedImage)
})

test("the intermediate files are deleted", async () => {
  sourceRgba = [0, 0, 0, 0]

  await expoImageProcessor.createJpeg("file:///plan.png", OPTIONS)

  expect(outputDirectory.list()).toEqual([])
})
