import { useEffect, useRef, useState } from "react"

import { useExportAuthorization } from "@/hooks/lock/use-export-authorization"
import { useUnlockWaiter } from "@/hooks/lock/use-unlock-waiter"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import type { TaskOptions } from "@/services/files/progress-tracker"
import type { ShareableFile } from "@/services/reports/shareable-file"
import type { ServiceContext } from "@/services/service-context"

export type FileCreator = (
  context: ServiceContext,
  taskOptions: TaskOptions,
) => Promise<ShareableFile>

export interface FileSharing {
  shareFile: (createFile: FileCreator) => void
  isPending: boolean
  /** Null until the file's creator reports progress. */
  progressFraction: number | null
  hasFailed: boolean
}

/** Authorizes the export, creates a file and opens the share sheet. Unmounting cancels it. */
export function useFileSharing(onShared: () => void): FileSharing {
  const authorizeExport = useExportAuthorization()
  const waitUntilUnlocked = useUnlockWaiter()
  const [progressFraction, setProgressFraction] = useState<number | null>(null)
  const [hasFailed, setHasFailed] = useState(false)
  const controllerRef = useRef<AbortController | null>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  async function createAndShare(context: ServiceContext, createFile: FileCreator): Promise<void> {
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    setHasFailed(false)
    setProgressFraction(null)
    if (!(await authorizeExport())) return

    const file = await createFile(context, { signal, onProgress: setProgressFraction })
    await waitUntilUnlocked()
    if (signal.aborted) return
    await context.adapters.shareSheet.shareFile(file.uri, file.mimeType)
    onShared()
  }

  const { mutate, isPending } = useServiceMutation(createAndShare, {
    onError: () => setHasFailed(true),
  })
  return { shareFile: mutate, isPending, progressFraction, hasFailed }
}
