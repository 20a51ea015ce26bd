import { useNavigation } from "@react-navigation/native"
import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { QueryBoundary, type QueryBoundaryProps } from "@/components/query/query-boundary"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useToast } from "@/components/ui/toast"

/**
 * A `QueryBoundary` around a whole screen: its loading and error states have a back button. A failed
 * refetch only shows a toast, because unmounting the screen would reset a form on it.
 */
export function ScreenQueryBoundary<Data>({
  query,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const navigation = useNavigation()

  useEffect(() => {
    if (query.isRefetchError) showToast(t("ui.refreshError"), "error")
  }, [query.isRefetchError, showToast, t])

  if (query.isSuccess || query.isRefetchError) return children(query.data)
  return (
    <Screen>
      <ScreenHeader title="" onBack={() => navigation.goBack()} />
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  )
}
