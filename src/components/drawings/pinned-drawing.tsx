import { useNavigation } from "@react-navigation/native"
import { useCallback, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DrawingCanvas } from "@/components/drawings/drawing-canvas"
import { MarkerLayer } from "@/components/drawings/marker-layer"
import { PinSheet } from "@/components/drawings/pin-sheet"
import type { DrawingZoom } from "@/components/drawings/use-drawing-zoom"
import { ErrorState } from "@/components/ui/error-state"
import { playSelectionHaptic } from "@/components/ui/haptics"
import type { PinListItem } from "@/database/repositories/defect-pin-repository"
import { EMPTY_DEFECT_FILTER, type DefectFilter } from "@/domain/defects/defect-filter"
import type { DrawingWithImage } from "@/domain/drawings/drawing-image"
import { convertPointToPosition } from "@/domain/drawings/drawing-viewport"
import { listTouchedMarkers, listVisibleMarkers } from "@/domain/drawings/pin-markers"
import type { Point } from "@/domain/geometry"
import { useDrawingPinsQuery } from "@/hooks/drawings/use-drawing-queries"

export interface PinnedDrawingProps {
  drawing: DrawingWithImage
  filter: DefectFilter
  /** The drawing opens zoomed to this defect's pin and highlights it. */
  focusedDefectId?: string
}

/** A drawing with its defects. A tap opens a pin, zooms into a cluster or starts a new defect. */
export function PinnedDrawing({
  drawing,
  filter,
  focusedDefectId,
}: PinnedDrawingProps): ReactElement {
  const { id: drawingId, projectId } = drawing
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pinsQuery = useDrawingPinsQuery(drawing, filter)
  const pins = pinsQuery.data ?? []
  const unfilteredPins = useDrawingPinsQuery(drawing, EMPTY_DEFECT_FILTER).data ?? pins
  const hiddenPinCount = unfilteredPins.length - pins.length
  const [[touchedPin, ...overlappingPins], setTouchedPins] = useState<PinListItem[]>([])
  const handleActivatePin = useCallback((pin: PinListItem) => setTouchedPins([pin]), [])

  function handlePress(point: Point, { viewport, scale, zoomIn }: DrawingZoom): void {
    const visibleMarkers = listVisibleMarkers(pins, viewport, focusedDefectId)
    const markers = listTouchedMarkers(visibleMarkers, point, scale.get())
    const [nearestMarker] = markers
    const position = convertPointToPosition(point, viewport.drawingSize)

    if (nearestMarker?.kind === "cluster") {
      zoomIn(nearestMarker.point)
    } else if (nearestMarker) {
      playSelectionHaptic()
      setTouchedPins(markers.flatMap((marker) => (marker.kind === "pin" ? marker.pin : [])))
    } else if (position) {
      playSelectionHaptic()
      navigation.navigate("DefectForm", { projectId, filter, pin: { drawingId, ...position } })
    }
  }

  if (pinsQuery.isError) return <ErrorState onRetry={() => void pinsQuery.refetch()} />
  return (
    <>
      <DrawingCanvas
        drawing={drawing}
        focusPosition={pins.find((pin) => pin.defectId === focusedDefectId)}
        hint={
          hiddenPinCount > 0
            ? t("drawings.hiddenPinCount", { count: hiddenPinCount })
            : t("drawings.tapHint")
        }
        onPress={handlePress}
      >
        {(zoom) => (
          <MarkerLayer
            pins={pins}
            zoom={zoom}
            highlightedDefectId={focusedDefectId}
            onActivatePin={handleActivatePin}
          />
        )}
      </DrawingCanvas>
      {touchedPin && (
        <PinSheet
          projectId={projectId}
          pins={[touchedPin, ...overlappingPins]}
          onClose={() => setTouchedPins([])}
        />
      )}
    </>
  )
}
