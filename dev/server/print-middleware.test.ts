import { IncomingMessage, ServerResponse } from "node:http"
import { Socket } from "node:net"

import { handlePrintRequest } from "./print-middleware"

jest.mock("@playwright/test", () => ({}))

/** The socket is never connected. */
async function sendRequest({
  url = "/print-pdf",
  method = "POST",
  contentType = "text/html",
  remoteAddress = "127.0.0.1",
}) {
  const socket = Object.defineProperty(new Socket(), "remoteAddress", { value: remoteAddress })
  const request = Object.assign(new IncomingMessage(socket), {
    url,
    method,
    headers: { "content-type": contentType },
  })
  const response = new ServerResponse(request)
  const next = jest.fn()
  await handlePrintRequest(request, response, next)
  return { statusCode: response.statusCode, next }
}

test("a request from another device is refused", async () => {
  const { statusCode } = await sendRequest({ remoteAddress: "192.0.2.7" })

  expect(statusCode).toBe(403)
})

test("a content type that needs no CORS preflight is refused", async () => {
  const { statusCode } = await sendRequest({ contentType: "text/plain" })

  expect(statusCode).toBe(403)
})

test("a CORS preflight is refused", async () => {
  const { statusCode } = await sendRequest({ method: "OPTIONS" })

  expect(statusCode).toBe(403)
})

test("another path goes to the next middleware", async () => {
  const { next } = await sendRequest({ url: "/index.html" })

  expect(next).toHaveBeenCalledTimes(1)
})
