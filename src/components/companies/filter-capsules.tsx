import { useEffect, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { Option } from "@/components/ui/option"
import { PickerCapsule, type PickerCapsuleProps } from "@/components/ui/picker-capsule"
import { useCompaniesQuery, useTradesQuery } from "@/hooks/companies/use-company-queries"

export interface FilterCapsuleProps extends Pick<PickerCapsuleProps, "value" | "onChange"> {
  projectId: string
}

function buildOption({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name }
}

interface RecordFilterCapsuleProps extends Omit<PickerCapsuleProps, "options"> {
  /** Undefined while the records are loading. */
  options: Option[] | undefined
}

/** Removes the filter when its record is deleted. */
function RecordFilterCapsule({ options, ...props }: RecordFilterCapsuleProps): ReactElement {
  const { value, onChange } = props
  const isDeleted = value !== null && options?.every((option) => option.value !== value) === true
  useEffect(() => {
    if (isDeleted) onChange(null)
  }, [isDeleted, onChange])
  return <PickerCapsule options={options ?? []} {...props} />
}

export function CompanyFilterCapsule({ projectId, ...props }: FilterCapsuleProps): ReactElement {
  const { t } = useTranslation()
  const companies = useCompaniesQuery(projectId).data
  return (
    <RecordFilterCapsule
      label={t("companies.company")}
      allLabel={t("companies.all")}
      options={companies?.map(buildOption)}
      {...props}
    />
  )
}

export function TradeFilterCapsule({
  projectId,
  additionalOptions = [],
  ...props
}: FilterCapsuleProps & { additionalOptions?: Option[] }): ReactElement {
  const { t } = useTranslation()
  const trades = useTradesQuery(projectId).data
  return (
    <RecordFilterCapsule
      label={t("trades.trade")}
      allLabel={t("trades.all")}
      options={trades && [...trades.map(buildOption), ...additionalOptions]}
      {...props}
    />
  )
}
