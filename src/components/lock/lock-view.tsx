import LockOpen from "lucide-react-native/icons/lock-open"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler, Keyboard, View } from "react-native"

import { AppMark } from "@/components/ui/app-mark"
import { StatusView } from "@/components/ui/status-view"
import { useAdapters } from "@/hooks/use-service-context"
import { ignoreFailure } from "@/services/ignore-failure"

export interface LockViewProps {
  hasFailed: boolean
  onUnlock: () => void
}

export function LockView({ hasFailed, onUnlock }: LockViewProps): ReactElement {
  const { t } = useTranslation()
  const { datePicker } = useAdapters()

  // The keyboard and Android's date dialog are native windows above this view.
  useEffect(() => {
    Keyboard.dismiss()
    if (datePicker.presentation === "dialog") void ignoreFailure(datePicker.dismissDialog())
  }, [datePicker])

  // The latest listener runs first, so Back never reaches the covered screens.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp()
      return true
    })
    return () => subscription.remove()
  }, [])

  return (
    <View accessibilityViewIsModal className="absolute inset-0">
      <StatusView
        graphic={<AppMark />}
        title={t("lock.title")}
        message={hasFailed ? t("lock.failed") : undefined}
        action={{ label: t("lock.unlock"), icon: LockOpen, onPress: onUnlock }}
      />
    </View>
  )
}
