import { formatAddressLine } from "@/domain/address"
import type { DefectDetails } from "@/domain/defects/defect-details"
import type { Company } from "@/domain/entities/company"
import { addRuleBelow, createStack, EMPTY_BLOCK, type Block } from "@/formats/pdf/blocks"
import { OPEN_DEFECT_STATUSES } from "@/domain/entities/defect"
import { html } from "@/formats/pdf/html"
import { renderDocument } from "@/formats/pdf/render-document"
import { createSection, type Section } from "@/formats/pdf/sections"
import { createTable } from "@/formats/pdf/table"
import { joinTexts } from "@/domain/join-texts"
import { createFactGrid, createText, type Fact } from "@/formats/pdf/text-blocks"
import { createDefectSection } from "@/formats/reports/defect-section"
import { createDrawingChapter, createExcerptTile } from "@/formats/reports/drawing-figures"
import { createPhotoGallery } from "@/formats/reports/photo-gallery"
import type { ReportContext } from "@/formats/reports/report-context"

const CONFIRMATION_HEIGHT_PX = 36

/** Shorter notices are read at a glance and need no summary table. */
const MIN_DEFECT_COUNT_FOR_SUMMARY = 3

function createLetterhead(context: ReportContext, recipient: Company | null): Section {
  const { t, formatters, project, sender, today } = context
  const senderLines = [sender?.companyName, sender?.name, sender?.address]
  const parties: Fact[] = [
    {
      label: t("reports.notice.recipient"),
      value: joinTexts([recipient?.name, recipient?.address], "\n"),
    },
    { label: t("reports.notice.sender"), value: joinTexts(senderLines, "\n") },
    { label: t("reports.notice.replyTo"), value: joinTexts([sender?.phone, sender?.email], "\n") },
  ]
  const subject: Fact[] = [
    {
      label: t("reports.notice.project"),
      value: joinTexts([project.name, formatAddressLine(project.siteAddress)], "\n"),
    },
    { label: t("projects.fields.client"), value: project.client },
    { label: t("reports.columns.date"), value: formatters.formatDate(today) },
  ]
  const title = createText(t("reports.notice.title"), { font: "title" })
  const blocks = [
    addRuleBelow(title, "foreground", 10),
    createFactGrid(parties, 3),
    createFactGrid(subject, 3),
  ]
  return createSection(createStack(blocks, 14))
}

function needsRepair({ status }: DefectDetails): boolean {
  return OPEN_DEFECT_STATUSES.includes(status)
}

function describeRequest({ t }: ReportContext, defects: DefectDetails[]): string {
  const count = defects.filter(needsRepair).length
  if (count === defects.length) return t("reports.notice.request", { count })
  return count === 0 ? t("reports.notice.noRequest") : t("reports.notice.partialRequest", { count })
}

function createSummaryTable(
  { t, formatters }: ReportContext,
  recipient: Company | null,
  defects: DefectDetails[],
): Section {
  return createTable(
    [
      { header: t("reports.columns.defectNumber"), widthPx: 30 },
      { header: t("reports.columns.defect") },
      { header: t("defects.fields.location"), widthPx: recipient ? 190 : 130 },
      ...(recipient ? [] : [{ header: t("companies.company"), widthPx: 120 }]),
      { header: t("reports.columns.status"), widthPx: 80 },
      { header: t("defects.fields.deadline"), isNumeric: true },
    ],
    defects.map(({ number, title, location, companyName, status, deadline }) => ({
      cells: [
        String(number),
        title,
        location,
        ...(recipient ? [] : [companyName]),
        t(`defects.status.${status}`),
        deadline && formatters.formatDate(deadline),
      ],
    })),
  )
}

function createConfirmationBox({ t }: ReportContext): Block {
  const markup = html`<div class="form caption muted" style="height:${CONFIRMATION_HEIGHT_PX}px">
    <span class="checkbox"></span>${t("reports.notice.repairedOn")}<span class="blank"></span>
    ${t("reports.notice.signature")}<span class="blank wide"></span>
  </div>`
  return () => [{ markup, heightPx: CONFIRMATION_HEIGHT_PX }]
}

/** Leaves out the history, whose comments and reassignments can name prices and other companies. */
export function renderDefectNotice(
  context: ReportContext,
  recipient: Company | null,
  defects: DefectDetails[],
): string {
  const { t } = context
  const hasSummary = defects.length >= MIN_DEFECT_COUNT_FOR_SUMMARY
  const defectSections = defects.map((defect) =>
    createDefectSection(context, defect, [
      createPhotoGallery(context, defect.photos, { lastTile: createExcerptTile(context, defect) }),
      needsRepair(defect) ? createConfirmationBox(context) : EMPTY_BLOCK,
    ]),
  )
  return renderDocument(context, t("reports.notice.title"), [
    createLetterhead(context, recipient),
    createSection(createText(describeRequest(context, defects))),
    ...(hasSummary ? [createSummaryTable(context, recipient, defects)] : []),
    ...defectSections,
    ...createDrawingChapter(context, defects),
  ])
}
