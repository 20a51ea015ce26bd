import { buildSignatureGraphic, SIGNATURE_ASPECT_RATIO } from "@/domain/diary/signature-graphic"
import type { DiaryAddition, DiaryEntryDetails } from "@/domain/entities/diary-entry"
import {
  addRuleBelow,
  createColumns,
  createStack,
  EMPTY_BLOCK,
  type Block,
} from "@/formats/pdf/blocks"
import { createRecordSection, type Section } from "@/formats/pdf/sections"
import { renderVectorGraphic } from "@/formats/pdf/shapes"
import { COLORS } from "@/formats/pdf/styles"
import { joinTexts } from "@/domain/join-texts"
import {
  CAPTION_STYLE,
  createFact,
  createFactGrid,
  createText,
  type Fact,
} from "@/formats/pdf/text-blocks"
import { createPhotoGallery } from "@/formats/reports/photo-gallery"
import type { ReportContext } from "@/formats/reports/report-context"

const SIGNATURE_HEIGHT_PX = 90
const SIGNATURE_LINE_WIDTH_PX = 220

function listEntryFacts({ t, formatters }: ReportContext, entry: DiaryEntryDetails): Fact[] {
  const { author, weather, temperatureC, workers } = entry
  const temperature =
    temperatureC !== null &&
    t("diary.temperatureValue", { value: formatters.formatNumber(temperatureC) })
  return [
    { label: t("diary.weather"), value: joinTexts([weather, temperature], ", ") },
    {
      label: t("diary.workers"),
      value: workers === null ? null : formatters.formatNumber(workers),
    },
    { label: t("diary.author"), value: author },
  ]
}

function createSignatureBlock(
  { t, formatters }: ReportContext,
  { signature, signerName, signedAt }: DiaryEntryDetails,
): Block {
  if (signature === null || signedAt === null) return EMPTY_BLOCK
  const size = { width: SIGNATURE_HEIGHT_PX * SIGNATURE_ASPECT_RATIO, height: SIGNATURE_HEIGHT_PX }
  const markup = renderVectorGraphic(buildSignatureGraphic(signature, COLORS.foreground), size)
  const strokes: Block = () => [{ markup, heightPx: SIGNATURE_HEIGHT_PX }]
  const signedOn = t("reports.diary.signedOn", { time: formatters.formatInstant(signedAt) })
  const content = createStack(
    [
      addRuleBelow(strokes, "border", 0),
      createText(joinTexts([signerName, signedOn], "\n"), CAPTION_STYLE),
    ],
    3,
  )
  return createColumns(
    [{ block: EMPTY_BLOCK }, { block: content, widthPx: SIGNATURE_LINE_WIDTH_PX }],
    0,
  )
}

function createAdditionBlock(
  { t, formatters }: ReportContext,
  { createdAt, author, text }: DiaryAddition,
): Block | null {
  const addedOn = t("reports.diary.addition", { time: formatters.formatInstant(createdAt) })
  return createFact({ label: joinTexts([addedOn, author]), value: text })
}

export function createDiaryEntrySection(context: ReportContext, entry: DiaryEntryDetails): Section {
  const { t, formatters } = context
  const isSigned = entry.signedAt !== null
  const attendances = entry.attendances.map(
    ({ companyName, workerCount }) => `${companyName}: ${workerCount}`,
  )
  return createRecordSection(
    {
      title: formatters.formatDate(entry.date, "full"),
      status: t(isSigned ? "diary.signed" : "diary.unsigned"),
      statusColor: isSigned ? "success" : "muted",
      continuationLabel: t("reports.pdf.continued"),
    },
    [
      createFactGrid(listEntryFacts(context, entry), 3),
      createFact({ label: t("diary.attendance.title"), value: joinTexts(attendances) }),
      createFact({ label: t("diary.workDone"), value: entry.workDone }),
      createFact({ label: t("diary.incidents"), value: entry.incidents }),
      createPhotoGallery(context, entry.attachments, {
        aside: createSignatureBlock(context, entry),
      }),
      ...entry.additions.map((addition) => createAdditionBlock(context, addition)),
    ],
  )
}
