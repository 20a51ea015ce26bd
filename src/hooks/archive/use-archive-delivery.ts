import { useEffect, useRef, useState } from "react"

import type { DeviceAdapters } from "@/device/device-adapters"
import { ignoreFailure } from "@/services/ignore-failure"

const ZIP_MIME_TYPE = "application/zip"

/** "shared" means only that the share sheet has closed: it does not report what the user did. */
export type DeliveryOutcome = "shared" | "copied" | "cancelled" | "failed"

export interface ArchiveDelivery {
  isPending: boolean
  outcome: DeliveryOutcome | null
  shareArchive: () => void
  /** Null on iOS. */
  copyToDirectory: (() => void) | null
}

/**
 * Hands the archive at `uri` to another app or a directory. On unmount it is deleted, unless it was
 * shared: the receiving app may still be reading it, so that is left to the next launch.
 */
export function useArchiveDelivery(
  { shareSheet, directoryExporter, fileStore }: DeviceAdapters,
  uri: string,
  onDelivered?: () => void,
): ArchiveDelivery {
  const [state, setState] = useState<DeliveryOutcome | "pending" | null>(null)
  const usageRef = useRef({ isPending: false, wasShared: false })

  useEffect(() => {
    const usage = usageRef.current
    return () => {
      if (!usage.wasShared && !usage.isPending) void ignoreFailure(fileStore.deleteFile(uri))
    }
  }, [fileStore, uri])

  async function runDelivery(deliver: () => Promise<DeliveryOutcome>): Promise<void> {
    if (usageRef.current.isPending) return
    usageRef.current.isPending = true
    setState("pending")
    const outcome = await deliver().catch((): DeliveryOutcome => "failed")
    usageRef.current.isPending = false
    setState(outcome)
    if (outcome === "shared" || outcome === "copied") onDelivered?.()
  }

  async function openShareSheet(): Promise<DeliveryOutcome> {
    usageRef.current.wasShared = true
    await shareSheet.shareFile(uri, ZIP_MIME_TYPE)
    return "shared"
  }

  return {
    isPending: state === "pending",
    outcome: state === "pending" ? null : state,
    shareArchive: () => void runDelivery(openShareSheet),
    copyToDirectory:
      directoryExporter &&
      (() => void runDelivery(() => directoryExporter.copyToPickedDirectory(uri))),
  }
}
