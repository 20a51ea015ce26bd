import { useNavigation } from "@react-navigation/native"
import MapPin from "lucide-react-native/icons/map-pin"
import Move from "lucide-react-native/icons/move"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DrawingExcerptCard } from "@/components/drawings/drawing-excerpt-card"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import type { DefectDetails } from "@/domain/defects/defect-details"

export interface DefectPinSectionProps {
  defect: DefectDetails
}

export function DefectPinSection({ defect }: DefectPinSectionProps): ReactElement {
  const { id: defectId, projectId } = defect
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (defect.pin === null) {
    return (
      <Button
        variant="secondary"
        icon={MapPin}
        label={t("drawings.pin.place")}
        onPress={() => navigation.navigate("PinPlacement", { projectId, defectId })}
      />
    )
  }

  const { drawing, ...pin } = defect.pin
  return (
    <DrawingExcerptCard
      drawing={drawing}
      position={pin}
      defect={defect}
      label={t("drawings.pin.show")}
      action={
        <IconButton
          icon={Move}
          label={t("drawings.pin.move")}
          onPress={() => navigation.navigate("PinPlacement", { projectId, defectId, pin })}
        />
      }
      onPress={() => navigation.navigate("Drawing", { projectId, drawingId: drawing.id, defectId })}
    />
  )
}
