import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ShareFileButton } from "@/components/reports/share-file-button"
import { ListSection } from "@/components/ui/list-section"
import { OptionRow } from "@/components/ui/option-row"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import type { Project } from "@/domain/entities/project"
import { CSV_DIALECT_NAMES, selectCsvDialect } from "@/domain/reports/csv-dialect"
import type { FileCreator } from "@/hooks/reports/use-file-sharing"
import { useFormatters } from "@/hooks/use-formatters"

export interface CsvExportSheetProps {
  isOpen: boolean
  onClose: () => void
  project: Project
}

export function CsvExportSheet({ isOpen, ...formProps }: CsvExportSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t("reports.csv.title")}>
      <CsvExportForm {...formProps} />
    </Sheet>
  )
}

function CsvExportForm({ project, onClose }: Omit<CsvExportSheetProps, "isOpen">): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const [dialectName, setDialectName] = useState(() => selectCsvDialect(locale))

  const createFile: FileCreator = async (context) => {
    const { createFinanceCsv } = await import("@/services/reports/create-finance-csv")
    return createFinanceCsv(context, project.id, dialectName)
  }

  return (
    <>
      <Text tone="muted">{t("reports.csv.explanation")}</Text>
      <ListSection title={t("reports.csv.format")}>
        {CSV_DIALECT_NAMES.map((name) => (
          <OptionRow
            key={name}
            option={{
              label: t(`reports.csv.dialects.${name}`),
              sublabel: t(`reports.csv.examples.${name}`),
            }}
            isSelected={name === dialectName}
            onPress={() => setDialectName(name)}
          />
        ))}
      </ListSection>
      <ShareFileButton label={t("reports.csv.share")} createFile={createFile} onShared={onClose} />
    </>
  )
}
