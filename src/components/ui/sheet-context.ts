import { createContext } from "react"

export interface SheetContextValue {
  title: string
  /** Absent while the sheet cannot be dismissed. */
  onDismiss?: () => void
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null)
