export type CanvasContext = OffscreenCanvasRenderingContext2D

export function createCanvasContext(widthPixels: number, heightPixels: number): CanvasContext {
  // Each canvas is encoded once, which is faster from main memory than from the GPU.
  const context = new OffscreenCanvas(widthPixels, heightPixels).getContext("2d", {
    willReadFrequently: true,
  })
  if (context === null)
    throw new Error(`Cannot allocate a canvas of ${widthPixels}x${heightPixels} pixels`)
  return context
}
