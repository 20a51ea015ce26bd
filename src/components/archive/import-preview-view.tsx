import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListRow, type ListRowProps } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { Text } from "@/components/ui/text"
import {
  selectDefaultProjects,
  type ImportPreview,
  type ImportSelection,
  type ProjectPreview,
} from "@/domain/archive/import-preview"
import { useFormatters } from "@/hooks/use-formatters"
import { preventLineBreaks } from "@/i18n/formatters"

export interface ImportPreviewViewProps {
  preview: ImportPreview
  onSelect: (selection: ImportSelection) => void
}

export function ImportPreviewView({ preview, onSelect }: ImportPreviewViewProps): ReactElement {
  const { t } = useTranslation()
  const { formatInstant } = useFormatters()
  const { projects, isBackup } = preview
  const [selectedProjects, setSelectedProjects] = useState(() => selectDefaultProjects(projects))
  const hasChoice = projects.length > 1
  const isAllSelected = selectedProjects.length === projects.length
  const time = formatInstant(preview.exportedAt)

  function handleCheckedChange(project: ProjectPreview, isChecked: boolean): void {
    const otherProjects = selectedProjects.filter(({ id }) => id !== project.id)
    setSelectedProjects(isChecked ? [...otherProjects, project] : otherProjects)
  }

  return (
    <>
      <Text tone="muted">
        {t(isBackup ? "archive.import.backupCreated" : "archive.import.projectCreated", { time })}
      </Text>
      <ListSection footer={isBackup ? t("archive.import.backupSettings") : undefined}>
        {hasChoice && (
          <ListRow
            label={t(isAllSelected ? "archive.import.selectNone" : "archive.import.selectAll")}
            hasChevron={false}
            onPress={() => setSelectedProjects(isAllSelected ? [] : projects)}
          />
        )}
        {projects.map((project) => (
          <ProjectPreviewRow
            key={project.id}
            project={project}
            isChecked={selectedProjects.includes(project)}
            onCheckedChange={
              hasChoice ? (isChecked) => handleCheckedChange(project, isChecked) : undefined
            }
          />
        ))}
      </ListSection>
      <ImportActions selectedProjects={selectedProjects} onSelect={onSelect} />
    </>
  )
}

interface ProjectPreviewRowProps extends Pick<ListRowProps, "isChecked" | "onCheckedChange"> {
  project: ProjectPreview
}

function ProjectPreviewRow({ project, ...switchProps }: ProjectPreviewRowProps): ReactElement {
  const { t } = useTranslation()
  const { formatInstant, formatFileSize } = useFormatters()
  const { recordCounts, sizeBytes, localCopy } = project

  const contents = recordCounts
    .filter(({ count }) => count > 0)
    .map(({ collectionName, count }) => t(`projects.recordCounts.${collectionName}`, { count }))
  if (sizeBytes > 0) contents.push(formatFileSize(sizeBytes))

  const lines = [contents.map(preventLineBreaks).join(", ") || t("archive.import.noRecords")]
  if (localCopy) {
    const time = formatInstant(localCopy.updatedAt)
    lines.push(t(`archive.import.localCopy.${localCopy.age}`, { time }))
  }
  return <ListRow label={project.name} sublabel={lines.join("\n")} {...switchProps} />
}

interface ImportActionsProps extends Pick<ImportPreviewViewProps, "onSelect"> {
  selectedProjects: ProjectPreview[]
}

function ImportActions({ selectedProjects, onSelect }: ImportActionsProps): ReactElement {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const projectIds = selectedProjects.map(({ id }) => id)
  const conflictingNames = selectedProjects
    .filter(({ localCopy }) => localCopy !== null)
    .map(({ name }) => name)
  const hasNewerCopy = selectedProjects.some(({ localCopy }) => localCopy?.age === "newer")

  function handleAdd(): void {
    onSelect({ projectIds, conflictResolution: "keep_both" })
  }

  function handleReplace(): void {
    onSelect({ projectIds, conflictResolution: "replace" })
  }

  if (conflictingNames.length === 0) {
    return (
      <Button
        label={t("archive.import.confirm")}
        disabled={projectIds.length === 0}
        onPress={handleAdd}
      />
    )
  }
  // A copy of any age can hold what the archive lacks: drafts, or changes made on two phones.
  if (isConfirming) {
    return (
      <>
        <Banner
          tone="destructive"
          title={t("archive.import.replaceTitle")}
          message={t("archive.import.replaceMessage", { names: conflictingNames.join(", ") })}
        />
        {/* Cancel has the position of Replace, so that a double tap deletes nothing. */}
        <View className="gap-2">
          <Button
            variant="destructive"
            label={t("archive.import.replaceAnyway")}
            onPress={handleReplace}
          />
          <Button
            variant="secondary"
            label={t("common.cancel")}
            onPress={() => setIsConfirming(false)}
          />
        </View>
      </>
    )
  }
  return (
    <>
      <Banner
        tone={hasNewerCopy ? "warning" : "muted"}
        title={t("archive.import.conflictTitle", { count: conflictingNames.length })}
        message={t(
          hasNewerCopy ? "archive.import.conflictMessageNewer" : "archive.import.conflictMessage",
        )}
      />
      <View className="gap-2">
        <Button label={t("archive.import.keepBoth")} onPress={handleAdd} />
        <Button
          variant="destructive"
          label={t("archive.import.replace")}
          onPress={() => setIsConfirming(true)}
        />
      </View>
    </>
  )
}
