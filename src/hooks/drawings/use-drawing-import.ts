import { useEffect, useRef, useState } from "react"

import { useServiceMutation } from "@/hooks/use-service-mutation"
import type { AttachmentSource } from "@/services/attachments/pickers"
import {
  classifyDrawingImportError,
  type DrawingImportFailure,
} from "@/services/drawings/drawing-import-error"
import { pickDrawings } from "@/services/drawings/pick-drawings"

export interface PageSelectionStep {
  name: "selecting"
  pageCount: number
  /** Those of the first pages. Null stands for a page that is blank or unreadable. */
  previewUris: (string | null)[]
  confirmPages: (pageNumbers: number[]) => void
}

export type DrawingImportStep =
  | { name: "reading" }
  | PageSelectionStep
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

  function showProgress(completedPageCount: number, selectedPageCount: number): void {
    setStep({ name: "rasterizing", completedPageCount, selectedPageCount })
  }

  function selectPages(pageCount: number, signal: AbortSignal): Promise<number[]> {
    return new Promise((resolve) => {
      function confirmPages(pageNumbers: number[]): void {
        showProgress(0, pageNumbers.length)
        resolve(pageNumbers)
      }
      signal.addEventListener("abort", () => resolve([]))
      setStep({ name: "selecting", pageCount, previewUris: [], confirmPages })
    })
  }

  function addPagePreview(previewUri: string | null): void {
    setStep((currentStep) =>
      currentStep?.name === "selecting"
        ? { ...currentStep, previewUris: [...currentStep.previewUris, previewUri] }
        : currentStep,
    )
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
        onPagePreview: addPagePreview,
        onProgress: showProgress,
      })
    },
    {
      onSuccess: (drawingIds) => {
        setStep(null)
        if (drawingIds.length > 0) onAdded(drawingIds.length)
      },
      onError: (error, { controller }) => {
        if (!controller.signal.aborted)
          setStep({ name: "failed", failure: classifyDrawingImportError(error) })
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
