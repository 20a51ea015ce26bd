import { zodResolver } from "@hookform/resolvers/zod"
import { useState, type ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DateField } from "@/components/form/date-field"
import { QueryBoundary } from "@/components/query/query-boundary"
import { ShareFileButton } from "@/components/reports/share-file-button"
import { CapsuleTabs } from "@/components/ui/capsule-tabs"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { addCalendarDays } from "@/domain/calendar-date"
import { diaryPeriodSchema } from "@/domain/reports/diary-period"
import { useLastDiaryEntryQuery } from "@/hooks/diary/use-diary-queries"
import type { FileCreator } from "@/hooks/reports/use-file-sharing"
import { useDiaryEntryCountQuery } from "@/hooks/reports/use-report-queries"
import { useToday } from "@/hooks/use-today"

const MODES = ["day", "range"] as const
const DEFAULT_RANGE_DAY_COUNT = 7

export interface DiaryPdfSheetProps {
  isOpen: boolean
  onClose: () => void
  projectId: string
  /** The preselected day. Defaults to that of the last entry. */
  date?: string
}

export function DiaryPdfSheet({ isOpen, ...formProps }: DiaryPdfSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t("reports.diary.sheetTitle")}>
      <InitialDateLoader {...formProps} />
    </Sheet>
  )
}

/** Mounted inside the sheet, so that the query runs only while the sheet is open. */
function InitialDateLoader({
  date,
  ...formProps
}: Omit<DiaryPdfSheetProps, "isOpen">): ReactElement {
  const today = useToday()
  const lastEntryQuery = useLastDiaryEntryQuery(formProps.projectId, today)
  return (
    <QueryBoundary query={lastEntryQuery}>
      {(lastEntry) => {
        const initialDate = date ?? lastEntry?.date ?? today
        return <DiaryPdfForm key={initialDate} {...formProps} initialDate={initialDate} />
      }}
    </QueryBoundary>
  )
}

interface DiaryPdfFormProps extends Pick<DiaryPdfSheetProps, "projectId" | "onClose"> {
  initialDate: string
}

function DiaryPdfForm({ projectId, initialDate, onClose }: DiaryPdfFormProps): ReactElement {
  const { t } = useTranslation()
  const [mode, setMode] = useState<(typeof MODES)[number]>("day")
  const { control, trigger, clearErrors } = useForm({
    resolver: zodResolver(diaryPeriodSchema),
    defaultValues: {
      startDate: addCalendarDays(initialDate, 1 - DEFAULT_RANGE_DAY_COUNT),
      endDate: initialDate,
    },
  })
  const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] })
  const period = { startDate: mode === "day" ? endDate : startDate, endDate }
  const { data: entryCount } = useDiaryEntryCountQuery(projectId, period)

  function validatePeriod(currentMode: typeof mode): void {
    if (currentMode === "range") void trigger()
    else clearErrors()
  }

  function handleModeChange(nextMode: typeof mode): void {
    setMode(nextMode)
    validatePeriod(nextMode)
  }

  const createFile: FileCreator = async (context, taskOptions) => {
    const { createDiaryPdf } = await import("@/services/reports/create-diary-pdf")
    return createDiaryPdf(context, projectId, period, taskOptions)
  }

  return (
    <>
      <CapsuleTabs
        options={MODES.map((value) => ({ value, label: t(`reports.diary.periods.${value}`) }))}
        value={mode}
        onChange={handleModeChange}
      />
      {mode === "range" && (
        <DateField
          control={control}
          name="startDate"
          label={t("reports.diary.startDate")}
          onValueChange={() => validatePeriod(mode)}
        />
      )}
      <DateField
        control={control}
        name="endDate"
        label={t(mode === "day" ? "reports.columns.date" : "reports.diary.endDate")}
        onValueChange={() => validatePeriod(mode)}
      />
      {entryCount !== undefined && (
        <Text variant="secondary" tone="muted">
          {entryCount === 0
            ? t("reports.diary.noEntries")
            : t("reports.diary.summary", { count: entryCount })}
        </Text>
      )}
      <ShareFileButton
        label={t("reports.sharePdf")}
        createFile={createFile}
        disabled={entryCount === 0}
        onShared={onClose}
      />
    </>
  )
}
