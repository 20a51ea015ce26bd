import type { ReactNode } from "react"

export function ScreenErrorBoundary(_props: { children: ReactNode }): ReactNode {
  return _props.children
}
