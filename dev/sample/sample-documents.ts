import { PageSizes, PDFDocument } from "@cantoo/pdf-lib"

import { PDF_MIME_TYPE } from "@/domain/entities/attachment"
import { addDocument } from "@/services/attachments/add-attachment"
import { addDrawingsFromPhotos } from "@/services/drawings/add-drawings-from-photos"

import { writeTemporaryBlob } from "../browser/adapters/browser-file-store"
import { renderFloorPlan } from "../pictures/floor-plan"
import type { SampleContext } from "./sample-context"

const DOCUMENTS = [
  {
    title: { en: "Building permit", de: "Baugenehmigung" },
    text: {
      en: "Permit BG-0419 is granted for a detached house at Birkenweg 12, Lindenau. Report completion of the shell two weeks in advance.",
      de: "Die Genehmigung BG-0419 für ein Einfamilienhaus im Birkenweg 12, Lindenau, wird erteilt. Die Fertigstellung des Rohbaus ist zwei Wochen vorher anzuzeigen.",
    },
  },
  {
    title: { en: "Shell acceptance record", de: "Abnahmeprotokoll Rohbau" },
    text: {
      en: "The work of Brandner Bau GmbH is accepted. 5% of the final invoice is retained for four years.",
      de: "Die Leistung der Brandner Bau GmbH wird abgenommen. 5 % der Schlussrechnung werden vier Jahre einbehalten.",
    },
  },
]

async function createPdf(title: string, text: string): Promise<Blob> {
  const pdfDocument = await PDFDocument.create()
  const page = pdfDocument.addPage(PageSizes.A4)
  page.drawText(title, { x: 70, y: 740, size: 22 })
  page.drawText(text, { x: 70, y: 700, size: 12, lineHeight: 18, maxWidth: 455 })
  return new Blob([new Uint8Array(await pdfDocument.save())])
}

export async function addSampleDocuments(context: SampleContext): Promise<void> {
  const { language, projectId } = context
  for (const { title, text } of DOCUMENTS) {
    const pdf = await createPdf(title[language], text[language])
    await addDocument(
      context,
      { projectId, ownerType: "project", ownerId: null, kind: "document", draftKey: null },
      {
        uri: await writeTemporaryBlob(pdf),
        fileName: `${title[language]}.pdf`,
        mimeType: PDF_MIME_TYPE,
        sizeBytes: pdf.size,
      },
    )
  }
}

/** Returns the drawing's id. */
export async function addSampleDrawing(context: SampleContext): Promise<string> {
  const { language, projectId } = context
  const title = { en: "Ground floor", de: "Erdgeschoss" }[language]
  const uri = await writeTemporaryBlob(await renderFloorPlan(language, `${title} · 1:50`))
  const [drawingId] = await addDrawingsFromPhotos(context, { projectId, title }, [
    { uri, takenAt: null },
  ])
  if (drawingId === undefined) throw new Error(`No drawing was added for ${uri}`)
  return drawingId
}
