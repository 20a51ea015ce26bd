import { archive } from "@/i18n/en/archive"
import { attachments } from "@/i18n/en/attachments"
import { capture } from "@/i18n/en/capture"
import { common } from "@/i18n/en/common"
import { companies } from "@/i18n/en/companies"
import { deadlines } from "@/i18n/en/deadlines"
import { defects } from "@/i18n/en/defects"
import { diary } from "@/i18n/en/diary"
import { documents } from "@/i18n/en/documents"
import { drawings } from "@/i18n/en/drawings"
import { eInvoice } from "@/i18n/en/e-invoice"
import { finances } from "@/i18n/en/finances"
import { lock } from "@/i18n/en/lock"
import { projects } from "@/i18n/en/projects"
import { recovery } from "@/i18n/en/recovery"
import { reports } from "@/i18n/en/reports"
import { schedule } from "@/i18n/en/schedule"
import { search } from "@/i18n/en/search"
import { settings } from "@/i18n/en/settings"
import { trades } from "@/i18n/en/trades"
import { ui } from "@/i18n/en/ui"

export const ENGLISH_TRANSLATIONS = {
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
