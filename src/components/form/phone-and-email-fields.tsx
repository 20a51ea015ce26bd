import type { ReactElement } from "react"
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { TextField } from "@/components/form/text-field"

export interface PhoneAndEmailFieldsProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>
  phoneName: FieldPathByValue<TValues, string>
  emailName: FieldPathByValue<TValues, string>
}

/** The last two fields of a form. */
export function PhoneAndEmailFields<TValues extends FieldValues, TOutput>({
  control,
  phoneName,
  emailName,
}: PhoneAndEmailFieldsProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <TextField
        control={control}
        name={phoneName}
        label={t("common.phone")}
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name={emailName}
        label={t("common.email")}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  )
}
