import { useNavigation } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"

import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"

export interface DeletedRecordScreenProps {
  title: string
}

/** Replaces a screen whose record was deleted from a screen above it in the stack. */
export function DeletedRecordScreen({ title }: DeletedRecordScreenProps): ReactElement {
  const navigation = useNavigation()
  return (
    <Screen>
      <ScreenHeader title="" onBack={() => navigation.goBack()} />
      <EmptyState icon={Trash} title={title} />
    </Screen>
  )
}
