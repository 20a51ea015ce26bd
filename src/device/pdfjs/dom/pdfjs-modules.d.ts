declare module "pdfjs-dist/legacy/build/pdf.worker.mjs"

// plugins/babel-inline-pdfjs-assets.js replaces these imports with the file's content.
declare module "pdfjs-dist/wasm/*" {
  const base64: string
  export default base64
}

declare module "pdfjs-dist/standard_fonts/*" {
  const base64: string
  export default base64
}
