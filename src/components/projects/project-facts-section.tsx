import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { formatAddressLine } from "@/domain/address"
import type { Project } from "@/domain/entities/project"
import { useFormatters } from "@/hooks/use-formatters"

export interface ProjectFactsSectionProps {
  project: Project
}

export function ProjectFactsSection({
  project: { status, client, siteAddress, startDate, plannedEndDate },
}: ProjectFactsSectionProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const facts = [
    { label: t("projects.fields.status"), value: t(`projects.statuses.${status}`) },
    { label: t("projects.fields.client"), value: client },
    { label: t("projects.fields.siteAddress"), value: formatAddressLine(siteAddress) },
    { label: t("projects.fields.startDate"), value: startDate && formatDate(startDate) },
    {
      label: t("projects.fields.plannedEndDate"),
      value: plannedEndDate && formatDate(plannedEndDate),
    },
  ]

  return (
    <ListSection title={t("projects.sections.site")}>
      {facts.map((fact) => fact.value !== null && <ListRow key={fact.label} {...fact} />)}
    </ListSection>
  )
}
