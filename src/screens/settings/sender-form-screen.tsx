import type { ReactElement } from "react"

import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { SenderForm } from "@/components/settings/sender-form"
import { useSenderFormSessionQuery } from "@/hooks/settings/use-form-session-queries"

export function SenderFormScreen(): ReactElement {
  const sessionQuery = useSenderFormSessionQuery()
  return (
    <ScreenQueryBoundary query={sessionQuery}>
      {(session) => <SenderForm session={session} />}
    </ScreenQueryBoundary>
  )
}
