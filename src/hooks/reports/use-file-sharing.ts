import { useEffect, useRef, useState } from "react"

import { useExportAuthorization } from "@/hooks/lock/use-export-authorization"
import { useLockController } from "@/hooks/lock/use-lock-controller"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import type { ProgressListener, ShareableFile } from "@/services/reports/shareable-file"
import type { ServiceContext } from "@/services/service-context"

export type FileCreator = (
  context: ServiceContext,
  onProgress: ProgressListener,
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
  const lockController = useLockController()
  const [progressFraction, setProgressFraction] = useState<number | null>(null)
  const [hasFailed, setHasFailed] = useState(false)
  const isMountedRef = useRef(false)

  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])

  function handleProgress(fraction: number): void {
    if (!isMountedRef.current) throw new Error("File creation was cancelled by unmounting")
    setProgressFraction(fraction)
  }

  async function createAndShare(context: ServiceContext, createFile: FileCreator): Promise<void> {
    setHasFailed(false)
    setProgressFraction(null)
    if (!(await authorizeExport())) return

    const file = await createFile(context, handleProgress)
    if (!isMountedRef.current) return
    // The app can lock during a long print job, and the share sheet would open above the lock.
    if (lockController.getState().isLocked && !(await authorizeExport())) return
    await context.adapters.shareSheet.shareFile(file.uri, file.mimeType)
    onShared()
  }

  const { mutate, isPending } = useServiceMutation(createAndShare, {
    onError: () => setHasFailed(true),
  })
  return { shareFile: mutate, isPending, progressFraction, hasFailed }
}
