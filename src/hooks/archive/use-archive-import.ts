import { useEffect, useRef, useState } from "react"

import type { ImportPreview, ImportSelection } from "@/domain/archive/import-preview"
import { BackupProjectError } from "@/formats/archive/archive-error"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import type { ImportResult, SkippedFiles } from "@/services/archive/import-archive"
import { classifyArchiveImportError, type ImportFailure } from "@/services/archive/import-failure"
import { assertNotCancelled, CancellationError } from "@/services/files/progress-tracker"
import type { ServiceContext } from "@/services/service-context"

export type ImportStep =
  | { name: "running"; fraction: number | null }
  | { name: "preview"; preview: ImportPreview; onSelect: (selection: ImportSelection) => void }
  | { name: "skipped_files"; skippedFiles: SkippedFiles; onConfirm: () => void }
  | { name: "failed"; failure: ImportFailure; projectDirectory: string | null }

export interface ArchiveImport {
  /** Null while no file is being imported. */
  step: ImportStep | null
  /** True until the operation that was running at the cancellation has ended. */
  isCancelling: boolean
  pickArchive: () => void
  cancelImport: () => void
}

function buildFailedStep(error: unknown): ImportStep {
  const projectDirectory = error instanceof BackupProjectError ? error.directory : null
  return { name: "failed", failure: classifyArchiveImportError(error), projectDirectory }
}

export function useArchiveImport(onImported: (result: ImportResult) => void): ArchiveImport {
  const [step, setStep] = useState<ImportStep | null>(null)
  const [isCancelling, setIsCancelling] = useState(false)
  const controllerRef = useRef<AbortController | null>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  async function waitForAnswer<Answer>(
    signal: AbortSignal,
    buildStep: (resolve: (answer: Answer) => void) => ImportStep,
  ): Promise<Answer> {
    assertNotCancelled(signal)
    const answer = await new Promise<Answer>((resolve, reject) => {
      signal.addEventListener("abort", () => reject(new CancellationError()))
      setStep(buildStep(resolve))
    })
    setStep({ name: "running", fraction: 0 })
    return answer
  }

  async function pickAndImport(context: ServiceContext): Promise<ImportResult> {
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    setIsCancelling(false)
    const pickedDocument = await context.adapters.documentPicker.pickDocument()
    if (pickedDocument === null) throw new CancellationError()

    setStep({ name: "running", fraction: null })
    const { importArchive } = await import("@/services/archive/import-archive")
    return importArchive(context, pickedDocument, {
      signal,
      onProgress: (fraction) => setStep({ name: "running", fraction }),
      selectProjects: (preview) =>
        waitForAnswer(signal, (onSelect) => ({ name: "preview", preview, onSelect })),
      confirmSkippedFiles: (skippedFiles) =>
        waitForAnswer<void>(signal, (onConfirm) => ({
          name: "skipped_files",
          skippedFiles,
          onConfirm,
        })),
    })
  }

  const mutation = useServiceMutation(pickAndImport, {
    onSuccess: (result) => {
      setStep(null)
      onImported(result)
    },
    onError: (error) => setStep(error instanceof CancellationError ? null : buildFailedStep(error)),
  })

  function cancelImport(): void {
    controllerRef.current?.abort()
    setIsCancelling(true)
    if (step?.name === "failed") setStep(null)
  }

  return { step, isCancelling, pickArchive: () => mutation.mutate(), cancelImport }
}
