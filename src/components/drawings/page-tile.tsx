import { Image } from "expo-image"
import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Icon } from "@/components/ui/icon"
import { PressableScale } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"

export interface PageTileProps {
  pageNumber: number
  /** Undefined until the preview is rasterized, and null when the page is blank or unreadable. */
  previewUri: string | null | undefined
  isSelected: boolean
  onPress: () => void
}

export function PageTile({
  pageNumber,
  previewUri,
  isSelected,
  onPress,
}: PageTileProps): ReactElement {
  const { t } = useTranslation()
  const label = t("drawings.import.page", { pageNumber })
  const tone = isSelected ? "inverted" : "default"
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      disabled={previewUri === null}
      hasHaptic
      className={twMerge(
        "overflow-hidden rounded-xl border-2",
        isSelected ? "border-primary bg-primary" : "border-border",
      )}
      onPress={onPress}
    >
      <View className="items-center justify-center bg-muted" style={{ aspectRatio: Math.SQRT2 }}>
        <PagePreview previewUri={previewUri} />
      </View>
      <View className="flex-row items-center justify-between px-3 py-2">
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
        <Icon icon={isSelected ? CircleCheck : Circle} size={20} tone={tone} />
      </View>
    </PressableScale>
  )
}

function PagePreview({ previewUri }: Pick<PageTileProps, "previewUri">): ReactElement {
  const { t } = useTranslation()
  if (previewUri === undefined) return <ActivityIndicator colorClassName="accent-foreground" />
  if (previewUri === null) {
    return (
      <Text variant="caption" className="px-2 text-center">
        {t("drawings.import.unreadablePage")}
      </Text>
    )
  }
  return (
    <Image
      source={{ uri: previewUri }}
      cachePolicy="none"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  )
}
