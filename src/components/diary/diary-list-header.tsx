import FileText from "lucide-react-native/icons/file-text"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DiaryPdfSheet } from "@/components/reports/diary-pdf-sheet"
import { Capsule } from "@/components/ui/capsule"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/hooks/use-formatters"

export interface DiaryListHeaderProps {
  projectId: string
  entryCount: number
}

export function DiaryListHeader({ projectId, entryCount }: DiaryListHeaderProps): ReactElement {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const [isPdfSheetOpen, setIsPdfSheetOpen] = useState(false)
  return (
    <View className="flex-row items-center justify-between gap-3 px-4">
      <Text variant="secondary" tone="muted" isTabular>
        {t("diary.entryCount", { count: entryCount, formattedCount: formatNumber(entryCount) })}
      </Text>
      <Capsule
        icon={FileText}
        label={t("reports.diary.create")}
        className="shrink"
        onPress={() => setIsPdfSheetOpen(true)}
      />
      <DiaryPdfSheet
        isOpen={isPdfSheetOpen}
        projectId={projectId}
        onClose={() => setIsPdfSheetOpen(false)}
      />
    </View>
  )
}
