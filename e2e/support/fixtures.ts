import { test as baseTest, expect } from "@playwright/test"

export { expect }

function isExternalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url)
  return /^(http|ws)s?:$/.test(protocol) && hostname !== "localhost"
}

/** Fails a test during which a page logs an error or sends a request that leaves localhost. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const consoleErrors: string[] = []
    const requestUrls: string[] = []
    context.on("console", (message) => {
      if (message.type() === "error")
        consoleErrors.push(`${message.text()} (${message.location().url})`)
    })
    context.on("weberror", (webError) => consoleErrors.push(String(webError.error())))
    context.on("request", (request) => requestUrls.push(request.url()))
    // The route connects no socket, so a dev server cannot reload the page during a test.
    await context.routeWebSocket(/.*/, (socket) => requestUrls.push(socket.url()))

    await runTest(context)

    expect(consoleErrors, "console errors").toEqual([])
    expect(requestUrls.filter(isExternalUrl), "requests that left localhost").toEqual([])
  },
})
