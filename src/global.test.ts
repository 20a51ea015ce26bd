import { readFileSync } from "node:fs"
import { join } from "node:path"

const MIN_TEXT_CONTRAST = 4.5
const MIN_CONTROL_CONTRAST = 3
const STATUS_TONES = ["success", "warning", "info", "destructive"]
const SURFACES = ["background", "card", "muted"]

const stylesheet = readFileSync(join(__dirname, "global.css"), "utf8")

/** Returns red, green, blue and, for a translucent token, alpha, each from 0 to 1. */
function readTokenChannels(theme: string, token: string): number[] {
  const hexDigits = new RegExp(`@variant ${theme} {[^}]*--color-${token}: #(\\w+);`).exec(
    stylesheet,
  )
  const hexPairs = hexDigits?.[1]?.match(/../g)
  if (!hexPairs) throw new Error(`Theme ${theme} has no hex colour for token ${token}`)
  return hexPairs.map((pair) => parseInt(pair, 16) / 255)
}

/** Returns the WCAG relative luminance of `token` drawn over the opaque `surface`. */
function calculateLuminance(theme: string, token: string, surface: string): number {
  const channels = readTokenChannels(theme, token)
  const alpha = channels[3] ?? 1
  const [red = 0, green = 0, blue = 0] = readTokenChannels(theme, surface)
    .map((surfaceChannel, index) => (channels[index] ?? 0) * alpha + surfaceChannel * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(theme: string, text: string, fill: string, surface = fill): number {
  const luminances = [text, fill].map((token) => calculateLuminance(theme, token, surface))
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

test("calculateContrast returns 7.81 for #525252 on white", () => {
  expect(calculateContrast("light", "muted-foreground", "background")).toBeCloseTo(7.81)
})

describe.each(["light", "dark"])("%s theme", (theme) => {
  describe.each(SURFACES)("on %s", (surface) => {
    test.each(["foreground", "muted-foreground", ...STATUS_TONES])("%s text is legible", (text) => {
      expect(calculateContrast(theme, text, surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
    })
  })

  describe.each(["background", "card"])("on %s", (surface) => {
    test.each(STATUS_TONES)("a %s badge is legible", (tone) => {
      const contrast = calculateContrast(theme, tone, `${tone}-fill`, surface)
      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
    })

    test.each(STATUS_TONES)("a %s banner is legible", (tone) => {
      const contrast = calculateContrast(theme, "foreground", `${tone}-fill`, surface)
      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
    })

    test("an input's border is visible", () => {
      expect(calculateContrast(theme, "input", surface)).toBeGreaterThanOrEqual(
        MIN_CONTROL_CONTRAST,
      )
    })
  })

  test("a primary button is legible", () => {
    expect(calculateContrast(theme, "primary-foreground", "primary")).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    )
  })

  test("the selected tab is legible", () => {
    expect(calculateContrast(theme, "foreground", "raised")).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    )
  })
})
