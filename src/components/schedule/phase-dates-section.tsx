import type { ReactElement } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DateField } from "@/components/form/date-field"
import { FormSection } from "@/components/form/form-section"
import {
  calculateEndDate,
  type PhaseFormOutput,
  type PhaseFormValues,
} from "@/domain/schedule/phase-form"

export interface PhaseDatesSectionProps {
  form: UseFormReturn<PhaseFormValues, unknown, PhaseFormOutput>
}

export function PhaseDatesSection({
  form: { control, getValues, setValue },
}: PhaseDatesSectionProps): ReactElement {
  const { t } = useTranslation()
  const [isMilestone, startDate] = useWatch({ control, name: ["milestone", "start"] })

  function moveEndWithStart(newStart: string): void {
    const end = calculateEndDate({ start: startDate, end: getValues("end") }, newStart)
    setValue("end", end, { shouldValidate: true })
  }

  return (
    <FormSection title={t("schedule.dates")}>
      <DateField
        control={control}
        name="start"
        label={isMilestone ? t("schedule.date") : t("schedule.start")}
        onValueChange={moveEndWithStart}
      />
      {!isMilestone && (
        <DateField
          control={control}
          name="end"
          label={t("schedule.end")}
          shortcutBaseDate={startDate}
        />
      )}
    </FormSection>
  )
}
