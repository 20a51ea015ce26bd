import MapPinOff from "lucide-react-native/icons/map-pin-off"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DraggablePin } from "@/components/drawings/draggable-pin"
import { DrawingCanvas } from "@/components/drawings/drawing-canvas"
import { DrawingSwitcher } from "@/components/drawings/drawing-switcher"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useToast } from "@/components/ui/toast"
import { deleteDefectPin, saveDefectPin } from "@/database/repositories/defect-pin-repository"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import { convertPointToPosition } from "@/domain/drawings/drawing-viewport"
import type { DefectPin, PinPlacement } from "@/domain/entities/drawing"
import { useDefectDetailsQuery } from "@/hooks/defects/use-defect-queries"
import { useProjectMutation } from "@/hooks/use-service-mutation"
import type { StackScreenProps } from "@/navigation/routes"

/** Places or moves one pin. Without `defectId`, it returns the pin to the form of a new defect. */
export function PinPlacementScreen({
  route,
  navigation,
}: StackScreenProps<"PinPlacement">): ReactElement {
  const { projectId, defectId = null, pin: initialPin } = route.params
  const { t } = useTranslation()
  const { showToast } = useToast()
  const defect = useDefectDetailsQuery(defectId).data ?? null
  const [pin, setPin] = useState<PinPlacement | undefined>(initialPin)

  function closeScreen(message: string): void {
    showToast(message, "success")
    navigation.goBack()
  }
  const saveMutation = useProjectMutation<DefectPin>(projectId, saveDefectPin, {
    onSuccess: () => closeScreen(t("common.saved")),
  })
  const removeMutation = useProjectMutation<string>(projectId, deleteDefectPin, {
    onSuccess: () => closeScreen(t("drawings.pin.removed")),
  })

  function handleSave(): void {
    if (pin === undefined) return
    const { drawingId, xFraction, yFraction } = pin
    const placement = { drawingId, xFraction, yFraction }
    if (defectId === null) navigation.popTo("DefectForm", { projectId, pin: placement })
    else saveMutation.mutate({ ...placement, defectId })
  }

  return (
    <Screen>
      <ScreenHeader
        title={initialPin ? t("drawings.pin.move") : t("drawings.pin.place")}
        subtitle={defect?.title}
        right={
          defectId !== null &&
          initialPin && (
            <IconButton
              icon={MapPinOff}
              label={t("drawings.pin.remove")}
              onPress={() => removeMutation.mutate(defectId)}
            />
          )
        }
        onBack={() => navigation.goBack()}
      />
      <DrawingSwitcher
        projectId={projectId}
        filter={EMPTY_DEFECT_FILTER}
        initialDrawingId={initialPin?.drawingId}
      >
        {(drawing) => (
          <>
            <DrawingCanvas
              drawing={drawing}
              focusPosition={initialPin?.drawingId === drawing.id ? initialPin : undefined}
              hint={t("drawings.pin.placeHint")}
              onPress={(point, { viewport }) => {
                const position = convertPointToPosition(point, viewport.drawingSize)
                if (position) setPin({ ...position, drawingId: drawing.id })
              }}
            >
              {(zoom) =>
                pin?.drawingId === drawing.id && (
                  <DraggablePin
                    position={pin}
                    defect={defect}
                    zoom={zoom}
                    onDrop={(position) => setPin({ ...position, drawingId: drawing.id })}
                  />
                )
              }
            </DrawingCanvas>
            <View className="px-4 py-3">
              <Button
                label={t("drawings.pin.save")}
                disabled={pin?.drawingId !== drawing.id}
                isLoading={saveMutation.isPending}
                onPress={handleSave}
              />
            </View>
          </>
        )}
      </DrawingSwitcher>
    </Screen>
  )
}
