import { useState, type ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { PickerField } from "@/components/form/picker-field"
import { ShareFileButton } from "@/components/reports/share-file-button"
import { CapsuleTabs } from "@/components/ui/capsule-tabs"
import { Text } from "@/components/ui/text"
import type { DefectFilter } from "@/domain/defects/defect-filter"
import { joinTexts } from "@/domain/join-texts"
import { buildCompanyNoticeFilter } from "@/domain/reports/notice-filter"
import type { FileCreator } from "@/hooks/reports/use-file-sharing"
import { useNoticeCompanyOptions, type NoticeCounts } from "@/hooks/reports/use-report-queries"

const SCOPES = ["company", "filter"] as const

export interface DefectNoticeFormProps {
  projectId: string
  counts: NoticeCounts
  /** Offered as an alternative to one company. */
  filter?: DefectFilter
  /** Fixes the company. */
  companyId?: string
  onShared: () => void
}

function selectInitialCompanyId({ counts, filter, companyId }: DefectNoticeFormProps): string {
  const candidates = counts.initialCompanies.filter(
    (company) => !filter?.companyId || company.id === filter.companyId,
  )
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined
  return companyId ?? onlyCandidate?.id ?? ""
}

export function DefectNoticeForm(props: DefectNoticeFormProps): ReactElement {
  const { projectId, filter, onShared } = props
  const { initialCompanies, filteredDefectCount, filteredCompanyCount } = props.counts
  const { t } = useTranslation()
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(
    filter && initialCompanies.length === 0 ? "filter" : "company",
  )
  const { control } = useForm({ defaultValues: { companyId: selectInitialCompanyId(props) } })
  const companyId = useWatch({ control, name: "companyId" })
  const { rows: companies, paging } = useNoticeCompanyOptions(projectId, companyId || null)

  const companyCount = [...companies, ...initialCompanies].find(
    (company) => company.id === companyId,
  )
  const defectCount = scope === "filter" ? filteredDefectCount : (companyCount?.defectCount ?? 0)
  const noticeFilter = scope === "filter" && filter ? filter : buildCompanyNoticeFilter(companyId)

  function describeSelection(): string {
    if (scope === "filter") {
      const companyNote =
        filteredCompanyCount > 1 &&
        t("reports.notice.severalCompanies", { companyCount: filteredCompanyCount })
      return joinTexts(
        [t("reports.notice.filterSummary", { count: defectCount }), companyNote],
        " ",
      )
    }
    if (companyId === "") return t("reports.notice.chooseCompany")
    if (defectCount === 0) return t("reports.notice.noDefects")
    return t("reports.notice.companySummary", { count: defectCount })
  }

  const createFile: FileCreator = async (context, taskOptions) => {
    const { createDefectNotice } = await import("@/services/reports/create-defect-notice")
    return createDefectNotice(context, projectId, noticeFilter, taskOptions)
  }

  return (
    <>
      {filter && (
        <CapsuleTabs
          options={SCOPES.map((value) => ({ value, label: t(`reports.notice.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      {scope === "company" && props.companyId === undefined && (
        <PickerField
          control={control}
          name="companyId"
          label={t("companies.company")}
          emptyMessage={t("reports.notice.noCompanies")}
          paging={paging}
          options={companies.map((company) => ({
            value: company.id,
            label: company.name,
            sublabel: t("defects.unresolvedCount", { count: company.defectCount }),
          }))}
        />
      )}
      <Text variant="secondary" tone="muted">
        {describeSelection()}
      </Text>
      <ShareFileButton
        label={t("reports.sharePdf")}
        createFile={createFile}
        disabled={defectCount === 0}
        onShared={onShared}
      />
    </>
  )
}
