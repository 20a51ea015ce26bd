import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

export function LoadingState(): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="grow items-center justify-center p-10">
      <ActivityIndicator
        accessible
        aria-label={t("ui.loading")}
        colorClassName="accent-muted-foreground"
      />
    </View>
  )
}
