import type { DefectDetails } from "@/domain/defects/defect-details"
import { isDefectOverdue } from "@/domain/defects/defect-status"
import type { Block } from "@/formats/pdf/blocks"
import { createRecordSection, type Section } from "@/formats/pdf/sections"
import { joinTexts } from "@/domain/join-texts"
import { createFactGrid, createText, type Fact } from "@/formats/pdf/text-blocks"
import { DEFECT_STATUS_COLORS } from "@/formats/reports/drawing-figures"
import type { ReportContext } from "@/formats/reports/report-context"

/** The heading, facts and description of a defect, followed by `furtherBlocks`. */
export function createDefectSection(
  { t, formatters, today }: ReportContext,
  defect: DefectDetails,
  furtherBlocks: Block[],
): Section {
  const isOverdue = isDefectOverdue(defect, today)
  const facts: Fact[] = [
    { label: t("defects.fields.location"), value: defect.location },
    {
      label: t("reports.pdf.responsible"),
      value: joinTexts([defect.companyName ?? defect.tradeName, defect.contact?.name]),
    },
    {
      label: t("defects.fields.deadline"),
      value: defect.deadline && formatters.formatDate(defect.deadline),
      style: { font: "strong", color: isOverdue ? "destructive" : "foreground" },
    },
  ]
  return createRecordSection(
    {
      title: `${t("reports.pdf.defectNumberPrefix", { number: defect.number })} ${defect.title}`,
      status: joinTexts([t(`defects.status.${defect.status}`), isOverdue && t("common.overdue")]),
      statusColor: isOverdue ? "destructive" : DEFECT_STATUS_COLORS[defect.status],
      continuationLabel: t("reports.pdf.continued"),
    },
    [createFactGrid(facts, 3), createText(defect.description), ...furtherBlocks],
  )
}
