import foxitDingbats from "pdfjs-dist/standard_fonts/FoxitDingbats.pfb"
import foxitFixed from "pdfjs-dist/standard_fonts/FoxitFixed.pfb"
import foxitFixedBold from "pdfjs-dist/standard_fonts/FoxitFixedBold.pfb"
import foxitFixedBoldItalic from "pdfjs-dist/standard_fonts/FoxitFixedBoldItalic.pfb"
import foxitFixedItalic from "pdfjs-dist/standard_fonts/FoxitFixedItalic.pfb"
import foxitSerif from "pdfjs-dist/standard_fonts/FoxitSerif.pfb"
import foxitSerifBold from "pdfjs-dist/standard_fonts/FoxitSerifBold.pfb"
import foxitSerifBoldItalic from "pdfjs-dist/standard_fonts/FoxitSerifBoldItalic.pfb"
import foxitSerifItalic from "pdfjs-dist/standard_fonts/FoxitSerifItalic.pfb"
import foxitSymbol from "pdfjs-dist/standard_fonts/FoxitSymbol.pfb"
import liberationSansBold from "pdfjs-dist/standard_fonts/LiberationSans-Bold.ttf"
import liberationSansBoldItalic from "pdfjs-dist/standard_fonts/LiberationSans-BoldItalic.ttf"
import liberationSansItalic from "pdfjs-dist/standard_fonts/LiberationSans-Italic.ttf"
import liberationSansRegular from "pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf"
import jbig2Decoder from "pdfjs-dist/wasm/jbig2.wasm"
import openjpegDecoder from "pdfjs-dist/wasm/openjpeg.wasm"

import { decodeBase64 } from "@/device/pdfjs/decode-base64"

const BASE64_BY_FILE_NAME: Record<string, string> = {
  "jbig2.wasm": jbig2Decoder,
  "openjpeg.wasm": openjpegDecoder,
  "FoxitDingbats.pfb": foxitDingbats,
  "FoxitFixed.pfb": foxitFixed,
  "FoxitFixedBold.pfb": foxitFixedBold,
  "FoxitFixedBoldItalic.pfb": foxitFixedBoldItalic,
  "FoxitFixedItalic.pfb": foxitFixedItalic,
  "FoxitSerif.pfb": foxitSerif,
  "FoxitSerifBold.pfb": foxitSerifBold,
  "FoxitSerifBoldItalic.pfb": foxitSerifBoldItalic,
  "FoxitSerifItalic.pfb": foxitSerifItalic,
  "FoxitSymbol.pfb": foxitSymbol,
  "LiberationSans-Bold.ttf": liberationSansBold,
  "LiberationSans-BoldItalic.ttf": liberationSansBoldItalic,
  "LiberationSans-Italic.ttf": liberationSansItalic,
  "LiberationSans-Regular.ttf": liberationSansRegular,
}

/** Supplies the decoders and standard fonts that pdf.js would otherwise load from a URL. */
export class EmbeddedBinaryDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = BASE64_BY_FILE_NAME[filename]
    if (base64 === undefined) throw new Error(`pdf.js asset "${filename}" is not embedded`)
    return decodeBase64(base64)
  }
}
