import { useNavigation } from "@react-navigation/native"
import ImageOff from "lucide-react-native/icons/image-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View } from "react-native"
import { twMerge } from "tailwind-merge"

import { AttachmentThumbnail } from "@/components/attachments/attachment-thumbnail"
import { Icon } from "@/components/ui/icon"
import { PressableScale } from "@/components/ui/pressable-scale"
import { SectionHeading } from "@/components/ui/section-heading"
import { Text } from "@/components/ui/text"
import type { DrawingSummary } from "@/database/repositories/defect-pin-repository"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import type { Project } from "@/domain/entities/project"
import { useDrawingSummariesQuery } from "@/hooks/drawings/use-drawing-queries"

const CARD_WIDTH = 156
const CARD_GAP = 8
const ITEM_LENGTH = CARD_WIDTH + CARD_GAP

export interface DrawingsSectionProps {
  project: Project
  /** The row opens at this drawing and highlights it. Any other record's id is ignored. */
  targetDrawingId?: string
}

/** The project's drawings in a row that scrolls from edge to edge. Renders nothing without any. */
export function DrawingsSection({
  project: { id: projectId },
  targetDrawingId,
}: DrawingsSectionProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const drawings = useDrawingSummariesQuery(projectId, EMPTY_DEFECT_FILTER).data ?? []
  const targetIndex = drawings.findIndex(({ id }) => id === targetDrawingId)
  if (drawings.length === 0) return null

  return (
    <View className="gap-3 pt-4 pb-3">
      <SectionHeading
        title={t("drawings.sectionTitle")}
        detail={String(drawings.length)}
        className="px-4"
      />
      <FlatList
        horizontal
        data={drawings}
        keyExtractor={({ id }) => id}
        initialScrollIndex={Math.max(targetIndex, 0)}
        getItemLayout={(_drawings, index) => ({
          length: ITEM_LENGTH,
          offset: ITEM_LENGTH * index,
          index,
        })}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="pr-2 pl-4"
        renderItem={({ item: drawing, index }) => (
          <DrawingCard
            drawing={drawing}
            isTarget={index === targetIndex}
            onPress={() => navigation.navigate("Drawing", { projectId, drawingId: drawing.id })}
          />
        )}
      />
    </View>
  )
}

interface DrawingCardProps {
  drawing: DrawingSummary
  isTarget: boolean
  onPress: () => void
}

function DrawingCard({ drawing, isTarget, onPress }: DrawingCardProps): ReactElement {
  const { t } = useTranslation()
  const pinCountText = t("drawings.pinCount", { count: drawing.pinCount })
  return (
    <PressableScale
      testID={isTarget ? "target-drawing" : undefined}
      aria-label={drawing.title}
      aria-valuetext={pinCountText}
      className={twMerge(
        "overflow-hidden rounded-xl border border-border bg-card",
        isTarget && "border-2 border-primary bg-muted",
      )}
      style={{ width: CARD_WIDTH, marginRight: CARD_GAP }}
      onPress={onPress}
    >
      {drawing.image ? (
        <AttachmentThumbnail attachment={drawing.image} className="h-26 w-full rounded-none" />
      ) : (
        <View className="h-26 items-center justify-center bg-muted">
          <Icon icon={ImageOff} size={24} tone="muted" />
        </View>
      )}
      <View className="border-t border-border px-3 py-2">
        <Text variant="label" numberOfLines={2}>
          {drawing.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {pinCountText}
        </Text>
      </View>
    </PressableScale>
  )
}
