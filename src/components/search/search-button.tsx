import { useNavigation } from "@react-navigation/native"
import Search from "lucide-react-native/icons/search"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/icon"
import { PressableScale } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"

/** Looks like the search field, and opens the screen that has it. */
export function SearchButton(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <PressableScale
      aria-label={t("search.fieldLabel")}
      className="mx-4 mt-1 mb-3 min-h-12 flex-row items-center gap-2.5 rounded-xl bg-muted px-3.5"
      onPress={() => navigation.navigate("Search")}
    >
      <Icon icon={Search} tone="muted" />
      <Text tone="muted" numberOfLines={1} className="flex-1">
        {t("search.fieldLabel")}
      </Text>
    </PressableScale>
  )
}
