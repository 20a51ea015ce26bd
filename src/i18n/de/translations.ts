import { archive } from "@/i18n/de/archive"
import { attachments } from "@/i18n/de/attachments"
import { capture } from "@/i18n/de/capture"
import { common } from "@/i18n/de/common"
import { companies } from "@/i18n/de/companies"
import { deadlines } from "@/i18n/de/deadlines"
import { defects } from "@/i18n/de/defects"
import { diary } from "@/i18n/de/diary"
import { documents } from "@/i18n/de/documents"
import { drawings } from "@/i18n/de/drawings"
import { eInvoice } from "@/i18n/de/e-invoice"
import { finances } from "@/i18n/de/finances"
import { lock } from "@/i18n/de/lock"
import { projects } from "@/i18n/de/projects"
import { recovery } from "@/i18n/de/recovery"
import { reports } from "@/i18n/de/reports"
import { schedule } from "@/i18n/de/schedule"
import { search } from "@/i18n/de/search"
import { settings } from "@/i18n/de/settings"
import { trades } from "@/i18n/de/trades"
import { ui } from "@/i18n/de/ui"

export const GERMAN_TRANSLATIONS = {
  archive,
  attachments,
  capture,
  common,
  companies,
  deadlines,
  defects,
  diary,
  documents,
  drawings,
  eInvoice,
  finances,
  lock,
  projects,
  recovery,
  reports,
  schedule,
  search,
  settings,
  trades,
  ui,
}
