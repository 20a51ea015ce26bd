import type { TFunction } from "i18next"

import type { Project } from "@/domain/entities/project"
import type { Sender } from "@/domain/entities/settings"
import type { Formatters } from "@/i18n/formatters"

/** What every PDF and CSV of a project is built with. */
export interface DocumentContext {
  project: Project
  sender: Sender | null
  today: string
  t: TFunction
  formatters: Formatters
  /** Formats cents in the project's currency. */
  formatAmount: (cents: number) => string
}
