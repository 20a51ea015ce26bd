import { useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { useToast } from "@/components/ui/toast"

/** Shows a toast for each failed mutation that has no error handler of its own. */
export function MutationErrorToast(): null {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const queryClient = useQueryClient()

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        const hasFailed = event.type === "updated" && event.action.type === "error"
        if (hasFailed && event.mutation.options.onError === undefined) {
          showToast(t("common.errors.writeFailed"), "error")
        }
      }),
    [queryClient, showToast, t],
  )
  return null
}
