import { useNavigation } from "@react-navigation/native"
import Move from "lucide-react-native/icons/move"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DefectListRow } from "@/components/defects/defect-list-row"
import { QueryBoundary } from "@/components/query/query-boundary"
import { Button } from "@/components/ui/button"
import { Capsule } from "@/components/ui/capsule"
import { Sheet } from "@/components/ui/sheet"
import type { PinListItem } from "@/database/repositories/defect-pin-repository"
import { formatDefectNumber } from "@/domain/entities/defect"
import { useDefectDetailsQuery } from "@/hooks/defects/use-defect-queries"

export interface PinSheetProps {
  projectId: string
  /** The overlapping pins under the finger. The first is shown, and the others are offered. */
  pins: [PinListItem, ...PinListItem[]]
  onClose: () => void
}

export function PinSheet({ projectId, pins, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [selectedPin, setSelectedPin] = useState(pins[0])
  const { defectId } = selectedPin
  const defectQuery = useDefectDetailsQuery(defectId)

  function openDefect(): void {
    onClose()
    navigation.navigate("DefectDetail", { projectId, defectId })
  }

  function openPinPlacement(): void {
    onClose()
    navigation.navigate("PinPlacement", { projectId, defectId, pin: selectedPin })
  }

  return (
    <Sheet isOpen title={t("drawings.pin.title")} className="gap-2 px-0" onClose={onClose}>
      {pins.length > 1 && (
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2 px-4">
          {pins.map((pin) => (
            <Capsule
              key={pin.defectId}
              role="radio"
              aria-checked={pin === selectedPin}
              label={formatDefectNumber(pin.number)}
              isSelected={pin === selectedPin}
              onPress={() => setSelectedPin(pin)}
            />
          ))}
        </View>
      )}
      <QueryBoundary query={defectQuery}>
        {(defect) =>
          defect && (
            <DefectListRow
              defect={{ ...defect, firstPhoto: defect.photos[0] ?? null }}
              onPress={openDefect}
            />
          )
        }
      </QueryBoundary>
      <View className="gap-2 px-4">
        <Button label={t("drawings.pin.openDefect")} onPress={openDefect} />
        <Button
          variant="secondary"
          icon={Move}
          label={t("drawings.pin.move")}
          onPress={openPinPlacement}
        />
      </View>
    </Sheet>
  )
}
