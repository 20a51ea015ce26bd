import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Banner } from "@/components/ui/banner"

export function MissingPasscodeNotice(): ReactElement | null {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [isDismissed, setIsDismissed] = useState(false)
  if (isDismissed) return null

  return (
    <View
      className="bg-background"
      style={{ paddingTop: insets.top, paddingRight: insets.right, paddingLeft: insets.left }}
    >
      <Banner
        tone="warning"
        title={t("lock.noPasscodeTitle")}
        message={t("lock.noPasscodeMessage")}
        className="mx-4 mt-3"
        onDismiss={() => setIsDismissed(true)}
      />
    </View>
  )
}
