/** An APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise for display. */
const ORIENTATION_SEGMENT = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
)
const START_OF_IMAGE_BYTES = 2

export function insertOrientationSegment(jpeg: Buffer): Buffer {
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_BYTES),
    ORIENTATION_SEGMENT,
    jpeg.subarray(START_OF_IMAGE_BYTES),
  ])
}
