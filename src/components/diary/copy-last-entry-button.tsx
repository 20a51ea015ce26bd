import Copy from "lucide-react-native/icons/copy"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import type { DiaryFormHandle } from "@/components/diary/diary-form-types"
import { Button } from "@/components/ui/button"
import { useToast } from "@/components/ui/toast"
import { copyLastEntryValues } from "@/domain/diary/diary-form"
import { useLastEntryValuesQuery } from "@/hooks/diary/use-diary-queries"
import { useFormatters } from "@/hooks/use-formatters"

export interface CopyLastEntryButtonProps {
  form: DiaryFormHandle
  projectId: string
}

export function CopyLastEntryButton({
  form,
  projectId,
}: CopyLastEntryButtonProps): ReactElement | null {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { formatDate } = useFormatters()
  const date = useWatch({ control: form.control, name: "date" })
  const { data: lastValues } = useLastEntryValuesQuery(projectId, date)
  if (!lastValues) return null

  return (
    <Button
      variant="secondary"
      size="compact"
      icon={Copy}
      label={t("diary.copyLast")}
      onPress={() => {
        form.reset(copyLastEntryValues(form.getValues(), lastValues))
        showToast(t("diary.copied", { date: formatDate(lastValues.date) }))
      }}
    />
  )
}
