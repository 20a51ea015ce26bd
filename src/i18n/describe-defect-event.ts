import type { TFunction } from "i18next"

import type { DefectEvent } from "@/domain/entities/defect"
import type { Formatters } from "@/i18n/formatters"

function describeChange(
  fieldName: "deadline" | "company",
  from: string | null,
  to: string | null,
  t: TFunction,
): string {
  if (to === null) return t(`defects.history.${fieldName}Removed`, { from })
  if (from === null) return t(`defects.history.${fieldName}Set`, { to })
  return t(`defects.history.${fieldName}Changed`, { from, to })
}

/** Returns the headline of a history row, without its comment. */
export function describeDefectEvent(
  { kind, fromStatus, toStatus, fromValue, toValue }: DefectEvent,
  t: TFunction,
  { formatDate }: Formatters,
): string {
  switch (kind) {
    case "status":
      return fromStatus === null ? t("defects.history.created") : t(`defects.history.${toStatus}`)
    case "deadline":
      return describeChange(
        kind,
        fromValue && formatDate(fromValue),
        toValue && formatDate(toValue),
        t,
      )
    case "company":
      return describeChange(kind, fromValue, toValue, t)
    case "comment":
    case "photo":
      return t(`defects.history.${kind}`)
    case "notice":
      return toValue === null
        ? t("defects.history.notice")
        : t("defects.history.noticeForCompany", { to: toValue })
  }
}
