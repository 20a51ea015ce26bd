import { useEffect, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { Option } from "@/components/ui/option"
import { PickerCapsule, type PickerCapsuleProps } from "@/components/ui/picker-capsule"
import { useCompanyOptions, useTradesQuery } from "@/hooks/companies/use-company-queries"

export interface FilterCapsuleProps extends Pick<PickerCapsuleProps, "value" | "onChange"> {
  projectId: string
}

function buildOption({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name }
}

interface RecordFilterCapsuleProps extends PickerCapsuleProps {
  /** False while the records are loading. */
  areOptionsCurrent: boolean
}

/** Removes the filter when its record is deleted. */
function RecordFilterCapsule({
  areOptionsCurrent,
  ...props
}: RecordFilterCapsuleProps): ReactElement {
  const { options, value, onChange } = props
  const isDeleted =
    areOptionsCurrent && value !== null && options.every((option) => option.value !== value)
  useEffect(() => {
    if (isDeleted) onChange(null)
  }, [isDeleted, onChange])
  return <PickerCapsule {...props} />
}

export function CompanyFilterCapsule({ projectId, ...props }: FilterCapsuleProps): ReactElement {
  const { t } = useTranslation()
  const { rows: companies, isCurrent, paging } = useCompanyOptions(projectId, props.value)
  return (
    <RecordFilterCapsule
      label={t("companies.company")}
      allLabel={t("companies.all")}
      options={companies.map(buildOption)}
      paging={paging}
      areOptionsCurrent={isCurrent}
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
  const { data: trades = [], isSuccess } = useTradesQuery(projectId)
  return (
    <RecordFilterCapsule
      label={t("trades.trade")}
      allLabel={t("trades.all")}
      options={[...trades.map(buildOption), ...additionalOptions]}
      areOptionsCurrent={isSuccess}
      {...props}
    />
  )
}
