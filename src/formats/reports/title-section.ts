import type { DocumentContext } from "@/formats/document-context"
import { addRuleBelow, createStack } from "@/formats/pdf/blocks"
import { createSection, type Section } from "@/formats/pdf/sections"
import { joinTexts } from "@/domain/join-texts"
import { createFactGrid, createText, type Fact } from "@/formats/pdf/text-blocks"

/** The project's name under the document's name, then the project's facts and `furtherFacts`. */
export function createTitleSection(
  { t, project, sender, formatters, today }: DocumentContext,
  documentName: string,
  furtherFacts: Fact[],
): Section {
  const title = createStack([
    createText(documentName, { font: "subheading", color: "muted" }),
    createText(project.name, { font: "title" }),
  ])
  const facts: Fact[] = [
    { label: t("projects.fields.client"), value: project.client },
    { label: t("projects.fields.siteAddress"), value: project.siteAddress },
    {
      label: t("reports.pdf.preparedBy"),
      value: joinTexts([sender?.name, sender?.companyName], "\n"),
    },
    ...furtherFacts,
    { label: t("reports.pdf.createdOn"), value: formatters.formatDate(today) },
  ]
  return createSection(
    createStack([addRuleBelow(title, "foreground", 10), createFactGrid(facts, 3)], 12),
  )
}
