import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import type { AttachmentOwnerType } from "@/domain/entities/attachment"
import { joinTexts } from "@/domain/join-texts"
import type { ProjectTab } from "@/domain/project-tabs"
import { useOpenProjectTab } from "@/hooks/projects/use-open-project-tab"
import { useFormatters } from "@/hooks/use-formatters"
import type { FaultyAttachment } from "@/services/storage/check-storage"

const MAX_ROW_COUNT = 200

const OWNER_TABS: Record<AttachmentOwnerType, ProjectTab> = {
  invoice: "finances",
  cost: "finances",
  defect: "defects",
  diary: "diary",
  drawing: "documents",
  project: "documents",
}

export interface FaultyAttachmentListProps {
  attachments: FaultyAttachment[]
}

export function FaultyAttachmentList({ attachments }: FaultyAttachmentListProps): ReactElement {
  const { t } = useTranslation()
  const unlistedCount = attachments.length - MAX_ROW_COUNT
  return (
    <>
      <Banner
        tone="warning"
        title={t("archive.storage.faultsTitle", { count: attachments.length })}
        message={t("archive.storage.faultsMessage")}
      />
      <ListSection
        footer={unlistedCount > 0 ? t("archive.moreFiles", { count: unlistedCount }) : undefined}
      >
        {attachments.slice(0, MAX_ROW_COUNT).map((attachment) => (
          <FaultyAttachmentRow key={attachment.id} attachment={attachment} />
        ))}
      </ListSection>
    </>
  )
}

function FaultyAttachmentRow({ attachment }: { attachment: FaultyAttachment }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const openProjectTab = useOpenProjectTab()
  const { id, projectId, projectName, ownerType, ownerId, recordLabel, fault } = attachment
  const recordName = ownerType === "diary" && recordLabel ? formatDate(recordLabel) : recordLabel
  return (
    <ListRow
      label={joinTexts([t(`archive.storage.owners.${ownerType}`), recordName], " ")}
      sublabel={joinTexts([t(`archive.storage.faults.${fault}`), projectName])}
      onPress={() =>
        openProjectTab(projectId, { tab: OWNER_TABS[ownerType], recordId: ownerId ?? id })
      }
    />
  )
}
