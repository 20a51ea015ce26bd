import { useNavigation } from "@react-navigation/native"
import type { UseQueryResult } from "@tanstack/react-query"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"

export interface RecordQueryBoundaryProps<Data> {
  /** Its data is null once the record is deleted. */
  query: UseQueryResult<Data | null>
  children: (record: Data) => ReactNode
}

/** A `ScreenQueryBoundary` for a record that a screen higher in the stack can delete. */
export function RecordQueryBoundary<Data>({
  query,
  children,
}: RecordQueryBoundaryProps<Data>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ScreenQueryBoundary query={query}>
      {(record) =>
        record === null ? (
          <Screen>
            <ScreenHeader title="" onBack={() => navigation.goBack()} />
            <EmptyState icon={Trash} title={t("common.recordDeleted")} />
          </Screen>
        ) : (
          children(record)
        )
      }
    </ScreenQueryBoundary>
  )
}
