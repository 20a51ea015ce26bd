import { useEffect, useEffectEvent, useState } from "react"

import type { TaskOptions } from "@/services/files/progress-tracker"

export type TaskState<Result> =
  | { status: "running"; fraction: number | null }
  | { status: "failed"; error: unknown }
  | { status: "finished"; result: Result }

/** Runs a read-only task on mount and cancels it on unmount. A new `key` runs it again. */
export function useTask<Result>(
  runTask: (options: TaskOptions) => Promise<Result>,
): TaskState<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: "running", fraction: null })
  const startTask = useEffectEvent(runTask)

  useEffect(() => {
    const controller = new AbortController()
    startTask({
      signal: controller.signal,
      onProgress: (fraction) => setState({ status: "running", fraction }),
    }).then(
      (result) => setState({ status: "finished", result }),
      (error: unknown) => setState({ status: "failed", error }),
    )
    return () => controller.abort()
  }, [])

  return state
}
