import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Banner } from "@/components/ui/banner"

export function MissingPasscodeNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { bottom, left, right } = useSafeAreaInsets()
  const [isDismissed, setIsDismissed] = useState(false)
  if (isDismissed) return null

  return (
    <View className="absolute m-4 rounded-xl bg-background" style={{ bottom, left, right }}>
      <Banner
        tone="warning"
        title={t("lock.noPasscodeTitle")}
        message={t("lock.noPasscodeMessage")}
        onDismiss={() => setIsDismissed(true)}
      />
    </View>
  )
}
