import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DraggablePin } from "@/components/drawings/draggable-pin"
import { DrawingCanvas } from "@/components/drawings/drawing-canvas"
import { MarkerLayer } from "@/components/drawings/marker-layer"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import type { DrawingWithImage } from "@/domain/drawings/drawing-image"
import { convertPointToPosition } from "@/domain/drawings/drawing-viewport"
import type { Defect } from "@/domain/entities/defect"
import type { PinPlacement, PinPosition } from "@/domain/entities/drawing"
import { useDrawingPinsQuery } from "@/hooks/drawings/use-drawing-queries"

export interface PinPlacementCanvasProps {
  drawing: DrawingWithImage
  /** Null for a defect that is not saved yet. */
  defect: Defect | null
  initialPin: PinPlacement | undefined
  pin: PinPlacement | undefined
  onChange: (pin: PinPlacement) => void
}

/** A drawing on which a tap or a drag moves one pin. The other pins are shown for orientation. */
export function PinPlacementCanvas({
  drawing,
  defect,
  initialPin,
  pin,
  onChange,
}: PinPlacementCanvasProps): ReactElement {
  const { t } = useTranslation()
  const savedPins = useDrawingPinsQuery(drawing, EMPTY_DEFECT_FILTER).data ?? []
  const otherPins = savedPins.filter(({ defectId }) => defectId !== defect?.id)

  function movePin(position: PinPosition | null): void {
    if (position !== null) onChange({ ...position, drawingId: drawing.id })
  }

  return (
    <DrawingCanvas
      drawing={drawing}
      focusPosition={initialPin?.drawingId === drawing.id ? initialPin : undefined}
      hint={t("drawings.pin.placeHint")}
      onPress={(point, { viewport }) =>
        movePin(convertPointToPosition(point, viewport.drawingSize))
      }
    >
      {(zoom) => (
        <>
          <View aria-hidden className="pointer-events-none absolute inset-0">
            <MarkerLayer pins={otherPins} zoom={zoom} />
          </View>
          {pin?.drawingId === drawing.id && (
            <DraggablePin position={pin} defect={defect} zoom={zoom} onDrop={movePin} />
          )}
        </>
      )}
    </DrawingCanvas>
  )
}
