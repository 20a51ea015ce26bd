const { readFileSync } = require("node:fs")

const ASSET_PATTERN = /^pdfjs-dist\/(wasm|standard_fonts)\//

/**
 * Replaces the default import of a pdf.js decoder or font with a base64 constant. A page that
 * WKWebView loads from `file://` cannot fetch other files, so they must be part of its script.
 */
module.exports = function inlinePdfjsAssets({ types }) {
  return {
    name: "inline-pdfjs-assets",
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers } = path.node
        if (!ASSET_PATTERN.test(source.value)) return

        const base64 = readFileSync(require.resolve(source.value), "base64")
        const declarator = types.variableDeclarator(
          specifiers[0].local,
          types.stringLiteral(base64),
        )
        path.scope.removeBinding(specifiers[0].local.name)
        path.replaceWith(types.variableDeclaration("const", [declarator]))
        path.scope.registerDeclaration(path)
      },
    },
  }
}
