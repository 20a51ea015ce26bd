import {
  decodePDFRawStream,
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFRawStream,
  PDFString,
  type PDFObject,
} from "@cantoo/pdf-lib"

import { MAX_E_INVOICE_BYTES } from "@/domain/e-invoice/e-invoice"

export interface EmbeddedFile {
  /** In lower case. */
  fileName: string
  /** Cut one byte past `MAX_E_INVOICE_BYTES`, so that inflation is bounded. */
  bytes: Uint8Array
}

function findEntry(dictionary: PDFObject | undefined, key: string): PDFObject | undefined {
  return dictionary instanceof PDFDict ? dictionary.lookup(PDFName.of(key)) : undefined
}

function listDictionaries(array: PDFObject | undefined): PDFDict[] {
  if (!(array instanceof PDFArray)) return []
  const items = Array.from({ length: array.size() }, (_, index) => array.lookup(index))
  return items.filter((item) => item instanceof PDFDict)
}

/** `getAttachments` misses name trees with `Kids` and throws on a file without `Params`. */
function listFileSpecifications({ catalog }: PDFDocument): PDFDict[] {
  const specifications = listDictionaries(findEntry(catalog, "AF"))
  // Iterating a Set visits the nodes added on the way, each once, even if the tree has a cycle.
  const treeNodes = new Set([findEntry(findEntry(catalog, "Names"), "EmbeddedFiles")])
  for (const node of treeNodes) {
    specifications.push(...listDictionaries(findEntry(node, "Names")))
    for (const childNode of listDictionaries(findEntry(node, "Kids"))) treeNodes.add(childNode)
  }
  return [...new Set(specifications)]
}

function readXmlFile(specification: PDFDict): EmbeddedFile | null {
  const name = findEntry(specification, "UF") ?? findEntry(specification, "F")
  const streams = findEntry(specification, "EF")
  const stream = findEntry(streams, "UF") ?? findEntry(streams, "F")
  if (!(name instanceof PDFString || name instanceof PDFHexString)) return null

  const fileName = name.decodeText().toLowerCase()
  if (!fileName.endsWith(".xml") || !(stream instanceof PDFRawStream)) return null
  const bytes = decodePDFRawStream(stream).getBytes(MAX_E_INVOICE_BYTES + 1)
  return { fileName, bytes: new Uint8Array(bytes) }
}

/** Rejects when the PDF is damaged or needs a password. */
export async function listEmbeddedXmlFiles(pdfBytes: Uint8Array): Promise<EmbeddedFile[]> {
  const pdfDocument = await PDFDocument.load(pdfBytes, {
    // The empty password opens a PDF that only restricts editing.
    password: "",
    parseSpeed: ParseSpeeds.Fast,
    updateMetadata: false,
  })
  // `load` accepts a file that ends after its header.
  if (pdfDocument.getPageCount() === 0) throw new Error("The PDF has 0 pages")
  return listFileSpecifications(pdfDocument).flatMap((file) => readXmlFile(file) ?? [])
}
