import type { ReactElement, ReactNode } from "react"

import { OverlayHost } from "@/components/ui/overlay"
import { ToastProvider } from "@/components/ui/toast"

export interface UiProviderProps {
  children: ReactNode
}

/** Hosts sheets, dialogs and toasts. Their content sees only the contexts above this provider. */
export function UiProvider({ children }: UiProviderProps): ReactElement {
  return (
    <ToastProvider>
      <OverlayHost>{children}</OverlayHost>
    </ToastProvider>
  )
}
