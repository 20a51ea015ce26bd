import { useMutation, type MutationScope } from "@tanstack/react-query"
import { useCallback, useRef } from "react"

import type { Transaction } from "@/database/database"
import { useServiceContext } from "@/hooks/use-service-context"
import { runWriteTransaction } from "@/services/files/write-transaction"
import type { ServiceContext } from "@/services/service-context"

export interface Mutation<Variables = void> {
  /** Does nothing while the previous call is pending. */
  mutate: (variables: Variables) => void
  isPending: boolean
}

export interface MutationOptions<Variables, Result> {
  /** Mutations with the same scope run in sequence. */
  scope?: MutationScope
  onSuccess?: (result: Result, variables: Variables) => void
  /** Without this callback, a failure shows the generic error toast. */
  onError?: (error: Error, variables: Variables) => void
}

/** Runs a service, then invalidates every query. */
export function useServiceMutation<Variables = void, Result = void>(
  runService: (context: ServiceContext, variables: Variables) => Promise<Result>,
  options: MutationOptions<Variables, Result> = {},
): Mutation<Variables> {
  const context = useServiceContext()
  // `isPending` changes only with the next render, which is too late for a double tap.
  const isRunningRef = useRef(false)
  const { mutate, isPending } = useMutation({
    ...options,
    mutationFn: (variables: Variables) => runService(context, variables),
    onSettled: () => {
      isRunningRef.current = false
    },
  })

  const mutateOnce = useCallback(
    (variables: Variables) => {
      if (isRunningRef.current) return
      isRunningRef.current = true
      mutate(variables)
    },
    [mutate],
  )
  return { mutate: mutateOnce, isPending }
}

/** Writes a project's records in one transaction, which also deletes the files of deleted rows. */
export function useProjectMutation<Variables = void, Result = void>(
  projectId: string,
  writeRecords: (transaction: Transaction, variables: Variables) => Promise<Result>,
  options?: MutationOptions<Variables, Result>,
): Mutation<Variables> {
  return useServiceMutation(
    (context, variables: Variables) =>
      runWriteTransaction(context, { changedProjectId: projectId }, (transaction) =>
        writeRecords(transaction, variables),
      ),
    options,
  )
}
