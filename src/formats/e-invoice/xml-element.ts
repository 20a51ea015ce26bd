import { EntityDecoder } from "@nodable/entities"
import { XMLParser } from "fast-xml-parser"

import { EInvoiceError } from "@/domain/e-invoice/e-invoice-error"

const TEXT_KEY = "#text"
const ATTRIBUTE_PREFIX = "@"
const COMMENT_OR_CDATA_PATTERN = /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)/g

/** Maps a child's local name to its elements, and `TEXT_KEY` and each attribute to a string. */
export interface XmlElement {
  [key: string]: XmlElement[] | string | undefined
}

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: ATTRIBUTE_PREFIX,
  textNodeName: TEXT_KEY,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  // Invoice number "007" and amount "0.10" must stay text.
  parseTagValue: false,
  trimValues: false,
  // The default decoder leaves numeric character references such as `&#252;` as they are.
  entityDecoder: new EntityDecoder(),
  // Line items and embedded files make up most of a large invoice and are never read.
  stopNodes: [
    "*.InvoiceLine",
    "*.CreditNoteLine",
    "*.AdditionalDocumentReference",
    "*.IncludedSupplyChainTradeLineItem",
    "*.AdditionalReferencedDocument",
  ],
})

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch (cause) {
    throw new EInvoiceError("unsupported_encoding", "bytes is not valid UTF-8", { cause })
  }
}

/** Returns the document node, whose child is the root element. */
export function parseXmlDocument(bytes: Uint8Array): XmlElement {
  const xml = decodeUtf8(bytes).trim()
  if (/<!DOCTYPE/i.test(xml.replace(COMMENT_OR_CDATA_PATTERN, ""))) {
    throw new EInvoiceError("doctype", "The XML document has a DOCTYPE declaration")
  }
  try {
    // The second argument turns validation on. Its successor, fast-xml-validator, throws on import
    // on a phone, because it needs a windows-1252 TextDecoder and Expo provides only UTF-8.
    // oxlint-disable-next-line typescript/no-deprecated
    return parser.parse(xml, true)
  } catch (cause) {
    throw new EInvoiceError("malformed_xml", "The XML document is not well-formed", { cause })
  }
}

/** `path` is a slash-separated list of local names. */
export function findElements(parent: XmlElement, path: string): XmlElement[] {
  let elements = [parent]
  for (const name of path.split("/")) {
    elements = elements.flatMap((element) => {
      const children = element[name]
      return Array.isArray(children) ? children : []
    })
  }
  return elements
}

export function getElement(parent: XmlElement, path: string): XmlElement {
  return findElements(parent, path)[0] ?? throwMissingField(path)
}

function getStringValue(element: XmlElement | undefined, key: string): string | null {
  const value = element?.[key]
  return typeof value === "string" && value.trim() !== "" ? value.trim() : null
}

/** Skips empty elements. */
export function findTexts(parent: XmlElement, path: string): string[] {
  return findElements(parent, path).flatMap((element) => getStringValue(element, TEXT_KEY) ?? [])
}

export function findText(parent: XmlElement, path: string): string | null {
  return findTexts(parent, path)[0] ?? null
}

export function getText(parent: XmlElement, path: string): string {
  return findText(parent, path) ?? throwMissingField(path)
}

export function findAttribute(parent: XmlElement, path: string, name: string): string | null {
  return getStringValue(findElements(parent, path)[0], ATTRIBUTE_PREFIX + name)
}

export function throwMissingField(path: string): never {
  throw new EInvoiceError("invalid_field", `Required element ${path} is missing or empty`)
}
