import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { useMemo, type ReactElement } from "react"

import { UnsavedPhotosSheet } from "@/components/attachments/unsaved-photos-sheet"
import { MutationErrorToast } from "@/components/query/mutation-error-toast"
import { UiProvider } from "@/components/ui/ui-provider"
import { useThemeColor } from "@/components/ui/use-theme-color"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import type { DraftIdentity } from "@/domain/entities/draft"
import { ReminderEffects } from "@/navigation/reminder-effects"
import { StackNavigator } from "@/navigation/stack-navigator"
import { buildInitialState } from "@/navigation/stack-states"
import type { PickFailure } from "@/services/attachments/pick-attachments"

export interface AppNavigationProps {
  interruptedDraft: DraftIdentity | null
  interruptedTarget: AttachmentTarget | null
  photoFailures: PickFailure[]
}

export function AppNavigation({
  interruptedDraft,
  interruptedTarget,
  photoFailures,
}: AppNavigationProps): ReactElement {
  const background = useThemeColor("background")
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: background } }),
    [background],
  )

  return (
    <NavigationContainer
      theme={theme}
      initialState={buildInitialState(interruptedDraft, interruptedTarget)}
      documentTitle={{ enabled: false }}
    >
      <UiProvider>
        <StackNavigator />
        <UnsavedPhotosSheet initialFailures={photoFailures} />
        <MutationErrorToast />
        <ReminderEffects />
      </UiProvider>
    </NavigationContainer>
  )
}
