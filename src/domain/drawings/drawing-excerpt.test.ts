import fc from "fast-check"

import { calculateDrawingExcerpt } from "@/domain/drawings/drawing-excerpt"

const IMAGE_SIZE = { widthPixels: 4000, heightPixels: 3000 }

const edgeArbitrary = fc.integer({ min: 1, max: 4096 })
const fractionArbitrary = fc.integer({ min: 0, max: 10_000 }).map((value) => value / 10_000)
const imageSizeArbitrary = fc.record({ widthPixels: edgeArbitrary, heightPixels: edgeArbitrary })
const pinArbitrary = fc.record({ xFraction: fractionArbitrary, yFraction: fractionArbitrary })

test("the excerpt is centred on the pin", () => {
  expect(calculateDrawingExcerpt(IMAGE_SIZE, { xFraction: 0.5, yFraction: 0.5 })).toEqual({
    region: { leftPixels: 1400, topPixels: 1050, widthPixels: 1200, heightPixels: 900 },
    pin: { xFraction: 0.5, yFraction: 0.5 },
  })
})

test("a pin in a corner is in the same corner of its excerpt", () => {
  expect(calculateDrawingExcerpt(IMAGE_SIZE, { xFraction: 1, yFraction: 0 })).toEqual({
    region: { leftPixels: 2800, topPixels: 0, widthPixels: 1200, heightPixels: 900 },
    pin: { xFraction: 1, yFraction: 0 },
  })
})

test("the region is inside the image for any image size and pin", () => {
  const property = fc.property(imageSizeArbitrary, pinArbitrary, (imageSize, pin) => {
    const { region } = calculateDrawingExcerpt(imageSize, pin)

    expect(Math.min(region.leftPixels, region.topPixels)).toBeGreaterThanOrEqual(0)
    expect(region.leftPixels + region.widthPixels).toBeLessThanOrEqual(imageSize.widthPixels)
    expect(region.topPixels + region.heightPixels).toBeLessThanOrEqual(imageSize.heightPixels)
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})

test("the excerpt's pin marks the same point of the image for any image size and pin", () => {
  const property = fc.property(imageSizeArbitrary, pinArbitrary, (imageSize, pin) => {
    const { region, pin: excerptPin } = calculateDrawingExcerpt(imageSize, pin)
    const xPixels = region.leftPixels + excerptPin.xFraction * region.widthPixels
    const yPixels = region.topPixels + excerptPin.yFraction * region.heightPixels

    expect(xPixels / imageSize.widthPixels).toBeCloseTo(pin.xFraction, 6)
    expect(yPixels / imageSize.heightPixels).toBeCloseTo(pin.yFraction, 6)
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})
