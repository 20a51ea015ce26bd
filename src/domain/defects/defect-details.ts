import type { DrawingWithImage } from "@/domain/drawings/drawing-image"
import type { Attachment } from "@/domain/entities/attachment"
import type { Contact } from "@/domain/entities/company"
import type { Defect, DefectEvent } from "@/domain/entities/defect"
import type { DefectPin } from "@/domain/entities/drawing"

export interface DefectHistoryEntry extends DefectEvent {
  /** The repair photos that were added with this event. */
  photos: Attachment[]
}

export interface PinWithDrawing extends DefectPin {
  drawing: DrawingWithImage
}

/** A defect with everything that its detail screen and the PDFs show. */
export interface DefectDetails extends Defect {
  tradeName: string | null
  companyName: string | null
  contact: Contact | null
  companyContacts: Contact[]
  /** Excludes the repair photos, which belong to `history`. */
  photos: Attachment[]
  /** Oldest first. */
  history: DefectHistoryEntry[]
  pin: PinWithDrawing | null
}
