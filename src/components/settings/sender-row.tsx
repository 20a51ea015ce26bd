import { useNavigation } from "@react-navigation/native"
import IdCard from "lucide-react-native/icons/id-card"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/list-row"
import { useSettings } from "@/hooks/use-settings"

export function SenderRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sender } = useSettings()
  return (
    <ListRow
      icon={IdCard}
      label={t("settings.sender.title")}
      sublabel={sender?.name ?? sender?.companyName ?? t("settings.sender.hint")}
      onPress={() => navigation.navigate("SenderForm")}
    />
  )
}
