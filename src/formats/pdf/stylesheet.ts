import { html, type Html } from "@/formats/pdf/html"
import { COLORS, FONTS, PAGE_WIDTH_PX } from "@/formats/pdf/styles"

/** Returns one class per font and one per colour, each named after its key. */
function buildTextRules(): string {
  const fontRules = Object.entries(FONTS).map(([name, { sizePx, lineHeightPx, isBold }]) => {
    const lineRules = `line-height:${lineHeightPx}px;min-height:${lineHeightPx}px`
    return `.${name}{font-size:${sizePx}px;font-weight:${isBold ? 700 : 400};${lineRules}}`
  })
  const colorRules = Object.entries(COLORS).map(([name, color]) => `.${name}{color:${color}}`)
  return [...fontRules, ...colorRules].join("\n")
}

/** The app's fonts are not available to the print WebView. Android maps Helvetica to Roboto. */
export function renderStylesheet(): Html {
  return html`<style>
    * { box-sizing: border-box; }
    body {
      width: ${PAGE_WIDTH_PX}px;
      margin: 0;
      font-family: Helvetica, Arial, sans-serif;
      -webkit-text-size-adjust: 100%;
    }
    section + section { page-break-before: always; }
    section > * { page-break-inside: avoid; }
    p { margin: 0; overflow-wrap: break-word; }
    svg { display: block; overflow: visible; }
    .right { text-align: right; }
    .columns { display: flex; justify-content: space-between; }
    .columns > * { flex: none; }

    .frame { position: relative; }
    .frame > * { position: absolute; width: 100%; height: 100%; }
    .frame > :first-child { outline: 1px solid ${COLORS.separator}; outline-offset: -1px; }
    .placeholder { display: flex; align-items: center; justify-content: center; }
    .strokes { overflow: hidden; fill: none; stroke-linecap: round; stroke-linejoin: round; }
    .pin circle { stroke: ${COLORS.paper}; stroke-width: 1.5px; }
    .pin text { fill: ${COLORS.paper}; font-size: 11px; font-weight: 700; text-anchor: middle; }

    .form {
      display: flex;
      align-items: flex-end;
      padding: 0 4px 7px 10px;
      border: 1px solid ${COLORS.border};
      border-radius: 6px;
      white-space: nowrap;
    }
    .checkbox { width: 14px; height: 14px; margin-right: 8px; border: 1px solid; }
    .blank { flex: 1; margin: 0 8px 2px; border-bottom: 1px solid ${COLORS.border}; }
    .blank.wide { flex: 2.5; }
    ${buildTextRules()}
  </style>`
}
