import { useEffect, useRef, useState } from "react"

import { useServiceMutation } from "@/hooks/use-service-mutation"
import type { AttachmentSource } from "@/services/attachments/pick-attachments"
import {
  classifyImportError,
  type DrawingImportFailure,
} from "@/services/drawings/drawing-import-error"
import { pickDrawings } from "@/services/drawings/pick-drawings"

export type DrawingImportStep =
  | { name: "reading" }
  | { name: "selecting"; pageCount: number; confirmPages: (pageNumbers: number[]) => void }
  | { name: "rasterizing"; completedPageCount: number; selectedPageCount: number }
  | { name: "failed"; failure: DrawingImportFailure }

export interface DrawingImport {
  /** Null while there is nothing to display. */
  step: DrawingImportStep | null
  /** The source of the running import. A cancelled import runs until its current page is done. */
  activeSource: AttachmentSource | null
  startImport: (source: AttachmentSource) => void
  /** Also dismisses a failure. */
  cancelImport: () => void
}

export interface DrawingImportHookOptions {
  projectId: string
  defaultTitle: string
  onAdded: (drawingCount: number) => void
}

interface ImportRequest {
  source: AttachmentSource
  controller: AbortController
}

export function useDrawingImport({
  projectId,
  defaultTitle,
  onAdded,
}: DrawingImportHookOptions): DrawingImport {
  const [step, setStep] = useState<DrawingImportStep | null>(null)
  const [lastSource, setLastSource] = useState<AttachmentSource | null>(null)
  const controllerRef = useRef<AbortController>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  function selectPages(pageCount: number, signal: AbortSignal): Promise<number[]> {
    return new Promise((resolve) => {
      signal.addEventListener("abort", () => resolve([]))
      setStep({ name: "selecting", pageCount, confirmPages: resolve })
    })
  }

  const { mutate, isPending } = useServiceMutation(
    (context, { source, controller }: ImportRequest) => {
      controllerRef.current = controller
      setLastSource(source)
      return pickDrawings(context, source, {
        projectId,
        defaultTitle,
        signal: controller.signal,
        selectPages: (pageCount) => selectPages(pageCount, controller.signal),
        onPicked: () => setStep({ name: "reading" }),
        onProgress: (completedPageCount, selectedPageCount) =>
          setStep({ name: "rasterizing", completedPageCount, selectedPageCount }),
      })
    },
    {
      onSuccess: (drawingIds) => {
        setStep(null)
        if (drawingIds.length > 0) onAdded(drawingIds.length)
      },
      onError: (error, { controller }) => {
        if (!controller.signal.aborted)
          setStep({ name: "failed", failure: classifyImportError(error) })
      },
    },
  )

  function cancelImport(): void {
    controllerRef.current?.abort()
    setStep(null)
  }

  return {
    step,
    activeSource: isPending ? lastSource : null,
    startImport: (source) => mutate({ source, controller: new AbortController() }),
    cancelImport,
  }
}
