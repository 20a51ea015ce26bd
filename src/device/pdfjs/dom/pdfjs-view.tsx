"use dom"

import { useEffect, useEffectEvent, useState } from "react"

import { type DocumentChunkReader, PdfjsSession } from "@/device/pdfjs/dom/pdfjs-session"
import type { PdfjsRequest, PdfjsResponse } from "@/device/pdfjs/messages"

interface PdfjsViewProps {
  request: PdfjsRequest | null
  readDocumentChunk: DocumentChunkReader
  onResponse: (requestId: number, response: PdfjsResponse) => Promise<void>
}

/** Executes each request once. A DOM component must be the default export of its module. */
export default function PdfjsView({
  request,
  readDocumentChunk,
  onResponse,
}: PdfjsViewProps): null {
  const [session] = useState(() => new PdfjsSession())

  const executeRequest = useEffectEvent(async (requestId: number) => {
    if (!request) return
    await onResponse(requestId, await session.executeCommand(request.command, readDocumentChunk))
  })

  // The bridge recreates every prop on each render, so only the id identifies a request.
  const requestId = request?.id
  useEffect(() => {
    if (requestId !== undefined) void executeRequest(requestId)
  }, [requestId])

  useEffect(() => () => void session.closeDocument(), [session])

  return null
}
