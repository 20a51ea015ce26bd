import { useTranslation } from "react-i18next"

import { useToast } from "@/components/ui/toast"
import type { DraftController } from "@/hooks/drafts/use-draft-form"

/** Returns a function that submits the form and confirms a successful save with a toast. */
export function useSaveForm(draft: DraftController): DraftController["submitForm"] {
  const { t } = useTranslation()
  const { showToast } = useToast()
  return (onSaved) =>
    draft.submitForm((recordId) => {
      showToast(t("common.saved"), "success")
      onSaved(recordId)
    })
}
