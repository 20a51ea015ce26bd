import { useNavigation } from "@react-navigation/native"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import DatabaseBackup from "lucide-react-native/icons/database-backup"
import HardDrive from "lucide-react-native/icons/hard-drive"
import Share from "lucide-react-native/icons/share"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { BackupSheet } from "@/components/archive/backup-sheet"
import { ExportProjectSheet } from "@/components/archive/export-project-sheet"
import { ImportFlow } from "@/components/archive/import-flow"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { OptionPickerSheet } from "@/components/ui/option-picker-sheet"
import { useProjectListQuery } from "@/hooks/projects/use-project-queries"
import { useFormatters } from "@/hooks/use-formatters"
import { useSettings } from "@/hooks/use-settings"

export function DataSettingsSection(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatInstant } = useFormatters()
  const { lastBackupAt } = useSettings()
  const projects = useProjectListQuery().data
  const [openSheet, setOpenSheet] = useState<"project_picker" | "backup" | null>(null)
  const [exportedProjectId, setExportedProjectId] = useState<string | null>(null)
  const exportedProject = projects?.find((project) => project.id === exportedProjectId)
  const isEmpty = projects?.length === 0

  return (
    <>
      <ListSection title={t("archive.section")} footer={t("archive.sectionFooter")}>
        <ListRow
          icon={Share}
          label={t("archive.export.title")}
          sublabel={t("archive.export.description")}
          disabled={isEmpty}
          onPress={() => setOpenSheet("project_picker")}
        />
        <ListRow
          icon={DatabaseBackup}
          label={t("archive.backup.title")}
          sublabel={
            lastBackupAt === null
              ? t("archive.backup.neverCreated")
              : t("archive.backup.lastCreated", { time: formatInstant(lastBackupAt) })
          }
          disabled={isEmpty}
          onPress={() => setOpenSheet("backup")}
        />
        <ImportFlow>
          {(pickArchive) => (
            <ListRow
              icon={ArchiveRestore}
              label={t("archive.import.title")}
              sublabel={t("archive.import.description")}
              onPress={pickArchive}
            />
          )}
        </ImportFlow>
        <ListRow
          icon={HardDrive}
          label={t("archive.storage.title")}
          sublabel={t("archive.storage.description")}
          onPress={() => navigation.navigate("Storage")}
        />
      </ListSection>
      <OptionPickerSheet
        isOpen={openSheet === "project_picker"}
        title={t("archive.export.chooseProject")}
        options={(projects ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        value={null}
        onSelect={setExportedProjectId}
        onClose={() => setOpenSheet(null)}
      />
      {exportedProject && (
        <ExportProjectSheet project={exportedProject} onClose={() => setExportedProjectId(null)} />
      )}
      {openSheet === "backup" && <BackupSheet onClose={() => setOpenSheet(null)} />}
    </>
  )
}
