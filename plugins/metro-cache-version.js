const { version: pdfjsVersion } = require("pdfjs-dist/package.json")

/**
 * Metro shares one transform cache between all projects on a computer, keyed by each file's
 * relative path and content. This adds the other inputs of our transforms to the key: Expo writes
 * the absolute path of a "use dom" component into its output, and `babel-inline-pdfjs-assets`
 * embeds files of pdfjs-dist.
 */
exports.getCacheVersion = function getCacheVersion(projectRoot) {
  return `${projectRoot} pdfjs-dist@${pdfjsVersion}`
}
