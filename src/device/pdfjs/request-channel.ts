import { PdfRasterizerError } from "@/device/pdf-rasterizer"
import type { PdfjsCommand, PdfjsRequest, PdfjsResponse } from "@/device/pdfjs/messages"
import { raceWithTimeout } from "@/device/race-with-timeout"

/** A WebView whose process has crashed never responds. */
const RESPONSE_TIMEOUT_MS = 90_000

/** Turns the request prop and the response callback of a DOM component into promises. */
export interface RequestChannel {
  /** Fails a request that is still pending. */
  sendCommand: (command: PdfjsCommand) => Promise<PdfjsResponse>
  /** Ignores the response unless `requestId` belongs to the pending request. */
  receiveResponse: (requestId: number, response: PdfjsResponse) => Promise<void>
  abortRequest: () => void
  getRequest: () => PdfjsRequest | null
  subscribeToRequest: (listener: () => void) => () => void
}

interface PendingRequest {
  request: PdfjsRequest
  resolve: (response: PdfjsResponse) => void
}

export function createRequestChannel(): RequestChannel {
  const listeners = new Set<() => void>()
  let pending: PendingRequest | null = null
  let requestCount = 0

  function setPending(nextPending: PendingRequest | null): void {
    pending = nextPending
    for (const listener of listeners) listener()
  }

  function abortRequest(): void {
    pending?.resolve({ type: "failed", reason: "unavailable" })
  }

  return {
    abortRequest,
    getRequest: () => pending?.request ?? null,

    async sendCommand(command) {
      abortRequest()
      requestCount += 1
      const request = { id: requestCount, command }
      const response = new Promise<PdfjsResponse>((resolve) => setPending({ request, resolve }))
      try {
        return await raceWithTimeout(
          response,
          RESPONSE_TIMEOUT_MS,
          new PdfRasterizerError("timeout"),
        )
      } finally {
        if (pending?.request === request) setPending(null)
      }
    },

    async receiveResponse(requestId, response) {
      if (pending?.request.id === requestId) pending.resolve(response)
    },

    subscribeToRequest(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
  }
}
