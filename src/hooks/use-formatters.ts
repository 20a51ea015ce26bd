import { createContext } from "react"

import { useRequiredContext } from "@/hooks/use-required-context"
import type { Formatters } from "@/i18n/formatters"

export const FormattersContext = createContext<Formatters | null>(null)

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, "FormattersContext")
}
