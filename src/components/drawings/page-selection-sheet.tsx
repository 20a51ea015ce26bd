import { BottomSheetFlatList } from "@gorhom/bottom-sheet"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { PageTile } from "@/components/drawings/page-tile"
import { ActionBar } from "@/components/ui/action-bar"
import { Button } from "@/components/ui/button"
import { SheetFrame } from "@/components/ui/sheet-frame"
import { Text } from "@/components/ui/text"
import type { PageSelectionStep } from "@/hooks/drawings/use-drawing-import"

const COLUMN_COUNT = 2

export interface PageSelectionSheetProps {
  step: PageSelectionStep
  onCancel: () => void
}

export function PageSelectionSheet({
  step: { pageCount, previewUris, confirmPages },
  onCancel,
}: PageSelectionSheetProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [checkedNumbers, setCheckedNumbers] = useState<number[]>([])
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1)
  const usableNumbers = pageNumbers.filter((pageNumber) => previewUris[pageNumber - 1] !== null)
  // A page can be checked before its preview shows that it is blank.
  const selectedNumbers = usableNumbers.filter((pageNumber) => checkedNumbers.includes(pageNumber))
  const areAllSelected = selectedNumbers.length === usableNumbers.length

  function togglePage(pageNumber: number): void {
    setCheckedNumbers(
      checkedNumbers.includes(pageNumber)
        ? checkedNumbers.filter((checkedNumber) => checkedNumber !== pageNumber)
        : [...checkedNumbers, pageNumber],
    )
  }

  return (
    <SheetFrame title={t("drawings.import.selectPagesTitle")} isFullHeight onDismiss={onCancel}>
      <View className="flex-row items-center gap-3 px-4 pb-2">
        <Text variant="secondary" tone="muted" className="flex-1">
          {t("drawings.import.selectPagesHint")}
        </Text>
        <Button
          variant="secondary"
          size="compact"
          label={areAllSelected ? t("drawings.import.selectNone") : t("drawings.import.selectAll")}
          onPress={() => setCheckedNumbers(areAllSelected ? [] : pageNumbers)}
        />
      </View>
      <BottomSheetFlatList
        data={pageNumbers}
        keyExtractor={String}
        numColumns={COLUMN_COUNT}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 12 }}
        renderItem={({ item: pageNumber }) => (
          <View className="w-1/2 p-1">
            <PageTile
              pageNumber={pageNumber}
              previewUri={previewUris[pageNumber - 1]}
              isSelected={selectedNumbers.includes(pageNumber)}
              onPress={() => togglePage(pageNumber)}
            />
          </View>
        )}
      />
      <View style={{ paddingBottom: insets.bottom }}>
        <ActionBar>
          <Button
            label={t("drawings.import.addPages", { count: selectedNumbers.length })}
            disabled={selectedNumbers.length === 0}
            className="grow"
            onPress={() => confirmPages(selectedNumbers)}
          />
        </ActionBar>
      </View>
    </SheetFrame>
  )
}
