import type { ReactElement } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FormSection } from "@/components/form/form-section"
import { PercentField } from "@/components/form/percent-field"
import { SwitchField } from "@/components/form/switch-field"
import { Capsule } from "@/components/ui/capsule"
import type { PhaseFormOutput, PhaseFormValues } from "@/domain/schedule/phase-form"

const PERCENT_PRESETS = ["25", "50", "75", "100"]

export interface PhaseProgressSectionProps {
  form: UseFormReturn<PhaseFormValues, unknown, PhaseFormOutput>
}

export function PhaseProgressSection({
  form: { control, setValue },
}: PhaseProgressSectionProps): ReactElement {
  const { t } = useTranslation()
  const [isMilestone, percentDone] = useWatch({ control, name: ["milestone", "percentDone"] })

  return (
    <FormSection title={t("schedule.progress")}>
      {isMilestone ? (
        <SwitchField control={control} name="isReached" label={t("schedule.reached")} />
      ) : (
        <View className="gap-1.5">
          <PercentField
            control={control}
            name="percentDone"
            label={t("schedule.percentDone")}
            placeholder="0"
            isInteger
          />
          <View className="flex-row flex-wrap gap-x-2">
            {PERCENT_PRESETS.map((percent) => (
              <Capsule
                key={percent}
                label={t("schedule.percent", { percent })}
                isSelected={percent === percentDone}
                onPress={() => setValue("percentDone", percent, { shouldValidate: true })}
              />
            ))}
          </View>
        </View>
      )}
    </FormSection>
  )
}
