import { act, waitFor } from "@testing-library/react-native"

import type { FakeAdapters } from "@test/fakes/create-fake-adapters"

/** Keeps the next print job running until `finishPrinting` is called. */
export function suspendPrintJob({ pdfRenderer }: FakeAdapters) {
  let resumeJob: (() => void) | undefined
  pdfRenderer.interceptor = () => new Promise((resolve) => (resumeJob = resolve))
  return {
    waitUntilStarted: () => waitFor(() => expect(resumeJob).toBeDefined()),
    finishPrinting: () => act(async () => resumeJob?.()),
  }
}
