import type { DocumentContext } from "@/formats/document-context"
import type { DocumentImages } from "@/formats/pdf/document-images"

export interface ReportContext extends DocumentContext {
  images: DocumentImages
  /** Where a reader finds the photos and drawings that exceed the PDF's limits. */
  omittedImageLocation: "archive" | "app"
}
