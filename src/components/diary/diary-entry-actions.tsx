import { useNavigation } from "@react-navigation/native"
import FileText from "lucide-react-native/icons/file-text"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AdditionSheet } from "@/components/diary/addition-sheet"
import { DiaryPdfSheet } from "@/components/reports/diary-pdf-sheet"
import { ActionBar } from "@/components/ui/action-bar"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import type { DiaryEntry } from "@/domain/entities/diary-entry"

export interface DiaryEntryActionsProps {
  entry: DiaryEntry
}

export function DiaryEntryActions({ entry }: DiaryEntryActionsProps): ReactElement {
  const { id: diaryEntryId, projectId } = entry
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [openSheet, setOpenSheet] = useState<"pdf" | "addition" | null>(null)

  return (
    <ActionBar>
      <IconButton
        icon={FileText}
        variant="secondary"
        label={t("reports.diary.create")}
        className="size-14 rounded-xl"
        onPress={() => setOpenSheet("pdf")}
      />
      {entry.signedAt === null ? (
        <Button
          label={t("diary.signature.sign")}
          className="grow"
          onPress={() => navigation.navigate("DiarySignature", { projectId, diaryEntryId })}
        />
      ) : (
        <Button
          label={t("diary.addition.add")}
          className="grow"
          onPress={() => setOpenSheet("addition")}
        />
      )}
      <DiaryPdfSheet
        isOpen={openSheet === "pdf"}
        projectId={projectId}
        date={entry.date}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === "addition" && (
        <AdditionSheet entry={entry} onClose={() => setOpenSheet(null)} />
      )}
    </ActionBar>
  )
}
