import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Capsule } from "@/components/ui/capsule"
import type { AmountFormValues } from "@/domain/finances/amount-form-values"
import { convertAmountMode } from "@/domain/finances/convert-amount-mode"
import { useFormatters } from "@/hooks/use-formatters"

/** Switches the surrounding form between typing the net and typing the gross amount. */
export function GrossModeButton(): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const { control, getValues, setValues } = useFormContext<AmountFormValues>()
  const isGrossMode = useWatch({ control, name: "amountMode" }) === "gross"

  return (
    <Capsule
      icon={ArrowUpDown}
      label={isGrossMode ? t("finances.form.enterFromNet") : t("finances.form.enterFromGross")}
      className="-my-1 self-start"
      onPress={() =>
        setValues(convertAmountMode(getValues(), isGrossMode ? "net" : "gross", locale))
      }
    />
  )
}
