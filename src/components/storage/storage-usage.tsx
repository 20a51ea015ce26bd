import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import type { ProjectStorage } from "@/database/repositories/storage-repository"
import { sumSizeBytes } from "@/domain/archive/stored-file"
import { useFormatters } from "@/hooks/use-formatters"

export interface StorageUsageProps {
  projects: ProjectStorage[]
}

export function StorageUsage({ projects }: StorageUsageProps): ReactElement {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatters()
  return (
    <ListSection title={t("archive.storage.usage")}>
      <ListRow label={t("archive.storage.total")} value={formatFileSize(sumSizeBytes(projects))} />
      {projects.map((project) => (
        <ListRow
          key={project.id}
          label={project.name}
          sublabel={t("projects.recordCounts.attachments", { count: project.attachmentCount })}
          value={formatFileSize(project.sizeBytes)}
        />
      ))}
    </ListSection>
  )
}
