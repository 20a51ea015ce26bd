import Coins from "lucide-react-native/icons/coins"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import { OptionPickerSheet } from "@/components/ui/option-picker-sheet"
import { CURRENCIES, type Currency } from "@/domain/currency"
import { useProjectListQuery } from "@/hooks/projects/use-project-queries"
import { type CurrencyChange, useCurrencyMutation } from "@/hooks/settings/use-currency-mutation"
import { useDefaultCurrency } from "@/hooks/use-settings"

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation()
  const defaultCurrency = useDefaultCurrency()
  const projects = useProjectListQuery().data ?? []
  const currencyMutation = useCurrencyMutation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [pendingCurrency, setPendingCurrency] = useState<Currency | null>(null)

  function saveChange(change: CurrencyChange): void {
    setPendingCurrency(null)
    currencyMutation.mutate(change)
  }

  function handleSelect(currency: Currency): void {
    if (projects.some((project) => project.currency !== currency)) setPendingCurrency(currency)
    else saveChange({ currency, includesExistingProjects: false })
  }

  return (
    <>
      <ListRow
        icon={Coins}
        label={t("settings.currency.title")}
        sublabel={t("settings.currency.hint")}
        value={defaultCurrency}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionPickerSheet
        isOpen={isPickerOpen}
        title={t("settings.currency.title")}
        options={CURRENCIES.map((value) => ({
          value,
          label: value,
          sublabel: t(`settings.currency.names.${value}`),
        }))}
        value={defaultCurrency}
        onSelect={handleSelect}
        onClose={() => setIsPickerOpen(false)}
      />
      {pendingCurrency !== null && (
        <ConfirmDialog
          isOpen
          title={t("settings.currency.question", { currency: pendingCurrency })}
          message={t("settings.currency.notConverted", { currency: pendingCurrency })}
          confirmLabel={t("settings.currency.newProjectsOnly")}
          secondaryAction={{
            label: t("settings.currency.allProjects"),
            onPress: () =>
              saveChange({ currency: pendingCurrency, includesExistingProjects: true }),
          }}
          onConfirm={() =>
            saveChange({ currency: pendingCurrency, includesExistingProjects: false })
          }
          onClose={() => setPendingCurrency(null)}
        />
      )}
    </>
  )
}
