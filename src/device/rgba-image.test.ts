import { encodeOpaqueBmp, hasTransparency, type RgbaImage } from "@/device/rgba-image"

const BMP_HEADER_BYTES = 54

function createImageRow(...pixels: number[][]): RgbaImage {
  return { widthPixels: pixels.length, heightPixels: 1, pixels: Uint8Array.from(pixels.flat()) }
}

test("an opaque black image has no transparency", () => {
  expect(hasTransparency(createImageRow([0, 0, 0, 255]))).toBe(false)
})

test("one translucent pixel counts as transparency", () => {
  expect(hasTransparency(createImageRow([0, 0, 0, 255], [255, 255, 255, 254]))).toBe(true)
})

test.each([
  ["transparent black becomes white", [0, 0, 0, 0], [255, 255, 255]],
  ["translucent black becomes grey", [0, 0, 0, 51], [204, 204, 204]],
  ["an opaque colour is kept", [10, 20, 30, 255], [30, 20, 10]],
])("%s", (_behaviour, rgba, expectedBgr) => {
  const bmpBytes = encodeOpaqueBmp(createImageRow(rgba))

  expect([...bmpBytes.subarray(BMP_HEADER_BYTES, -1)]).toEqual(expectedBgr)
})

test("the header describes an uncompressed top-down image of 32 bits per pixel", () => {
  const bmpBytes = encodeOpaqueBmp(createImageRow([0, 0, 0, 0], [0, 0, 0, 0]))

  expect(Buffer.from(bmpBytes).toString("hex", 0, BMP_HEADER_BYTES)).toBe(
    "424d3e00000000000000360000002800000002000000ffffffff01002000".padEnd(108, "0"),
  )
})
