const { createHash } = require("node:crypto")
const { readFileSync } = require("node:fs")
const path = require("node:path")

/** These determine the Babel plugins and the pdf.js files that one of them embeds. */
const TRANSFORM_INPUT_PATHS = ["package-lock.json", "plugins/babel-inline-pdfjs-assets.js"]

/**
 * Metro shares one transform cache between all projects on a computer, keyed by each file's
 * relative path and content. This adds the other inputs of our transforms to the key.
 * `repositoryRoot` is one, because Expo writes the absolute path of a "use dom" component into its
 * output.
 */
exports.getCacheVersion = function getCacheVersion(repositoryRoot) {
  const hash = createHash("sha256").update(repositoryRoot)
  for (const inputPath of TRANSFORM_INPUT_PATHS) {
    hash.update(readFileSync(path.join(repositoryRoot, inputPath)))
  }
  return hash.digest("hex")
}
