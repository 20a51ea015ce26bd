import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"
import Animated, { FadeIn } from "react-native-reanimated"

/** Most reads end sooner, and then show no spinner. */
const APPEARANCE_DELAY_MS = 400

export function LoadingState(): ReactElement {
  const { t } = useTranslation()
  return (
    <Animated.View
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      className="grow items-center justify-center p-10"
    >
      <ActivityIndicator
        accessible
        aria-label={t("ui.loading")}
        colorClassName="accent-muted-foreground"
      />
    </Animated.View>
  )
}
