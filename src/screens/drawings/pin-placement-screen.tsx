import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DrawingSwitcher } from "@/components/drawings/drawing-switcher"
import { PinPlacementCanvas } from "@/components/drawings/pin-placement-canvas"
import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { ActionBar } from "@/components/ui/action-bar"
import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useToast } from "@/components/ui/toast"
import { deleteDefectPin, saveDefectPin } from "@/database/repositories/defect-pin-repository"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import type { DefectPin, PinPlacement } from "@/domain/entities/drawing"
import { useDefectDetailsQuery } from "@/hooks/defects/use-defect-queries"
import { useCloseScreen } from "@/hooks/use-close-screen"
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
  const closeScreen = useCloseScreen()
  const saveMutation = useProjectMutation<DefectPin>(projectId, saveDefectPin, {
    onSuccess: () => {
      showToast(t("common.saved"), "success")
      closeScreen()
    },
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
            <DeleteRecordButton
              projectId={projectId}
              label={t("drawings.pin.remove")}
              dialogTitle={t("drawings.pin.removeTitle")}
              dialogMessage={t("drawings.pin.removeMessage")}
              deleteRecord={(transaction) => deleteDefectPin(transaction, defectId)}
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
            <PinPlacementCanvas
              drawing={drawing}
              defect={defect}
              initialPin={initialPin}
              pin={pin}
              onChange={setPin}
            />
            <ActionBar>
              <Button
                label={t("drawings.pin.save")}
                disabled={pin?.drawingId !== drawing.id}
                isLoading={saveMutation.isPending}
                className="grow"
                onPress={handleSave}
              />
            </ActionBar>
          </>
        )}
      </DrawingSwitcher>
    </Screen>
  )
}
