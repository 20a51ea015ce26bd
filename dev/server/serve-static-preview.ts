// Usage: tsx dev/server/serve-static-preview.ts <export directory> <port>
import { createServer } from "node:http"

import sirv from "sirv"

import { handlePrintRequest } from "./print-middleware"

const [exportDirectory, port] = process.argv.slice(2)
const serveStaticFile = sirv(exportDirectory, { etag: true })

createServer((request, response) =>
  handlePrintRequest(request, response, () => serveStaticFile(request, response)),
).listen(Number(port), "localhost")
