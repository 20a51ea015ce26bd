const BYTES_PER_PIXEL = 4
const ALPHA_OFFSET = 3
const MAX_CHANNEL_VALUE = 255

const BMP_SIGNATURE = 0x424d
const BMP_INFO_HEADER_BYTES = 40
const BMP_HEADER_BYTES = 14 + BMP_INFO_HEADER_BYTES

export interface RgbaImage {
  widthPixels: number
  heightPixels: number
  /** Red, green, blue and alpha of each pixel, from the top left, not premultiplied. */
  pixels: Uint8Array
}

export function hasTransparency({ pixels }: RgbaImage): boolean {
  return pixels.some(
    (value, index) => index % BYTES_PER_PIXEL === ALPHA_OFFSET && value < MAX_CHANNEL_VALUE,
  )
}

function writeBmpHeader(bmpBytes: Uint8Array, { widthPixels, heightPixels }: RgbaImage): void {
  const header = new DataView(bmpBytes.buffer)
  const planeCount = 1
  header.setUint16(0, BMP_SIGNATURE)
  header.setUint32(2, bmpBytes.length, true)
  header.setUint32(10, BMP_HEADER_BYTES, true)
  header.setUint32(14, BMP_INFO_HEADER_BYTES, true)
  header.setInt32(18, widthPixels, true)
  // A negative height stores the top row first.
  header.setInt32(22, -heightPixels, true)
  header.setUint16(26, planeCount, true)
  header.setUint16(28, BYTES_PER_PIXEL * 8, true)
}

function blendWithWhite(value: number, alpha: number): number {
  return MAX_CHANNEL_VALUE - ((MAX_CHANNEL_VALUE - value) * alpha) / MAX_CHANNEL_VALUE
}

/** Draws `image` on white. BMP needs no compression, which is slow on Hermes. */
export function encodeOpaqueBmp(image: RgbaImage): Uint8Array {
  const { pixels } = image
  const bmpBytes = new Uint8Array(BMP_HEADER_BYTES + pixels.length)
  writeBmpHeader(bmpBytes, image)

  // BMP stores blue, green, red and one unused byte.
  const bmpPixels = bmpBytes.subarray(BMP_HEADER_BYTES).fill(MAX_CHANNEL_VALUE)
  for (let index = 0; index < pixels.length; index += BYTES_PER_PIXEL) {
    const alpha = pixels[index + ALPHA_OFFSET]
    if (!alpha) continue
    bmpPixels[index] = blendWithWhite(pixels[index + 2] ?? 0, alpha)
    bmpPixels[index + 1] = blendWithWhite(pixels[index + 1] ?? 0, alpha)
    bmpPixels[index + 2] = blendWithWhite(pixels[index] ?? 0, alpha)
  }
  return bmpBytes
}
