import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { EmptyState, type EmptyStateProps } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"

/** A message that fills the screen, such as the lock or a startup error. */
export function StatusView(props: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  )
}
