/** A JPEG in the cache directory. The caller moves or deletes it. */
export interface JpegFile {
  uri: string
  widthPixels: number
  heightPixels: number
}

export interface JpegOptions {
  /** A smaller image is not enlarged. */
  maxEdgePixels: number
  /** From 0 to 1. */
  quality: number
}

export interface CropRegion {
  leftPixels: number
  topPixels: number
  widthPixels: number
  heightPixels: number
}

export interface ImageProcessor {
  /** Re-encodes an image upright and without metadata. Rejects when it cannot be decoded. */
  createJpeg(sourceUri: string, options: JpegOptions): Promise<JpegFile>
  /** Decodes the image once and returns one JPEG per region, in the order of `regions`. */
  createCroppedJpegs(
    sourceUri: string,
    regions: CropRegion[],
    options: JpegOptions,
  ): Promise<JpegFile[]>
}
