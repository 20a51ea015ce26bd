// Prints the module that Metro builds from src/global.css for iOS. It runs outside Jest, because
// Tailwind loads ES modules.
const { readFileSync } = require("node:fs")

const metroConfig = require("../../metro.config")

const STYLESHEET_PATH = "src/global.css"

async function printCompiledStylesheet() {
  const { transform } = require(metroConfig.transformerPath)
  const { output } = await transform(
    metroConfig.transformer,
    metroConfig.projectRoot,
    STYLESHEET_PATH,
    readFileSync(STYLESHEET_PATH),
    { platform: "ios", type: "module", dev: false, minify: false },
  )
  process.stdout.write(output[0].data.code)
}

void printCompiledStylesheet()
