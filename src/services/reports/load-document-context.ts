import { getProject } from "@/database/repositories/project-repository"
import { getSettings } from "@/database/repositories/settings-repository"
import { getCalendarDate } from "@/domain/calendar-date"
import { buildLocale, selectDefaultLanguage } from "@/domain/locale"
import type { DocumentContext } from "@/formats/document-context"
import { createI18n } from "@/i18n/create-i18n"
import { createFormatters } from "@/i18n/formatters"
import type { ServiceContext } from "@/services/service-context"

export async function loadDocumentContext(
  { database, adapters }: ServiceContext,
  projectId: string,
): Promise<DocumentContext> {
  const project = await database.runRead((executor) => getProject(executor, projectId))
  const settings = await database.runRead(getSettings)
  const { languageCodes, regionCode } = adapters.localization.getDeviceLocale()
  const language = settings.language ?? selectDefaultLanguage(languageCodes)
  const formatters = createFormatters(buildLocale(language, regionCode))
  return {
    project,
    sender: settings.sender,
    today: getCalendarDate(adapters.clock.getCurrentTime()),
    t: createI18n(language, formatters).t,
    formatters,
    formatAmount: (cents) => formatters.formatMoney(cents, project.currency),
  }
}
