import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"

import { QueryBoundary, type QueryBoundaryProps } from "@/components/query/query-boundary"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"

/** A `QueryBoundary` around a whole screen: its loading and error states have a back button. */
export function ScreenQueryBoundary<Data>({
  query,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const navigation = useNavigation()
  if (query.isSuccess) return children(query.data)
  return (
    <Screen>
      <ScreenHeader title="" onBack={() => navigation.goBack()} />
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  )
}
