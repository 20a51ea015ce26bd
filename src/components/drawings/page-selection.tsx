import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Button } from "@/components/ui/button"
import { PressableScale } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"

export interface PageSelectionProps {
  pageCount: number
  /** Receives the page numbers in ascending order. */
  onConfirm: (pageNumbers: number[]) => void
}

export function PageSelection({ pageCount, onConfirm }: PageSelectionProps): ReactElement {
  const { t } = useTranslation()
  const [selectedNumbers, setSelectedNumbers] = useState<number[]>([])
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1)
  const areAllSelected = selectedNumbers.length === pageCount

  function togglePage(pageNumber: number): void {
    setSelectedNumbers(
      selectedNumbers.includes(pageNumber)
        ? selectedNumbers.filter((selectedNumber) => selectedNumber !== pageNumber)
        : [...selectedNumbers, pageNumber].sort((first, second) => first - second),
    )
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" tone="muted" className="flex-1">
          {t("drawings.import.selectPagesHint")}
        </Text>
        <Button
          variant="secondary"
          size="compact"
          label={areAllSelected ? t("drawings.import.selectNone") : t("drawings.import.selectAll")}
          onPress={() => setSelectedNumbers(areAllSelected ? [] : pageNumbers)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {pageNumbers.map((pageNumber) => {
          const isSelected = selectedNumbers.includes(pageNumber)
          return (
            <PressableScale
              key={pageNumber}
              role="checkbox"
              aria-label={t("drawings.import.page", { pageNumber })}
              aria-checked={isSelected}
              hasHaptic
              className={twMerge(
                "size-16 items-center justify-center rounded-xl",
                isSelected ? "bg-primary" : "border border-input",
              )}
              onPress={() => togglePage(pageNumber)}
            >
              <Text variant="strong" tone={isSelected ? "inverted" : "default"} isTabular>
                {pageNumber}
              </Text>
            </PressableScale>
          )
        })}
      </View>
      <Button
        label={t("drawings.import.addPages", { count: selectedNumbers.length })}
        disabled={selectedNumbers.length === 0}
        onPress={() => onConfirm(selectedNumbers)}
      />
    </>
  )
}
