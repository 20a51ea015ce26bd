import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AppMark } from "@/components/ui/app-mark"
import { Text } from "@/components/ui/text"

import { version } from "../../../package.json"

export function AboutFooter(): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="items-center gap-2 px-4 py-4">
      <AppMark size={40} />
      <Text variant="label">{t("settings.version", { version })}</Text>
      <Text variant="secondary" tone="muted" className="max-w-80 text-center">
        {t("settings.privacy")}
      </Text>
    </View>
  )
}
