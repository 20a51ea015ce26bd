import { useNavigation } from "@react-navigation/native"
import Maximize2 from "lucide-react-native/icons/maximize-2"
import { useEffect, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { twMerge } from "tailwind-merge"

import { DrawingSwitcher } from "@/components/drawings/drawing-switcher"
import { PinnedDrawing } from "@/components/drawings/pinned-drawing"
import { FLOATING_CONTROL_CLASS_NAME } from "@/components/drawings/zoom-controls"
import { IconButton } from "@/components/ui/icon-button"
import type { DefectFilter } from "@/domain/defects/defect-filter"
import { useIsVisible } from "@/hooks/use-is-visible"

export interface DefectDrawingsViewProps {
  projectId: string
  filter: DefectFilter
}

/** The plan view of the Defects tab. */
export function DefectDrawingsView({ projectId, filter }: DefectDrawingsViewProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isVisible = useIsVisible()

  // The back swipe of iOS would compete with panning the drawing to the right.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isVisible })
    return () => navigation.setOptions({ gestureEnabled: true })
  }, [navigation, isVisible])

  return (
    <DrawingSwitcher projectId={projectId} filter={filter}>
      {(drawing) => (
        <>
          <PinnedDrawing drawing={drawing} filter={filter} />
          <IconButton
            icon={Maximize2}
            label={t("drawings.fullScreen")}
            className={twMerge(FLOATING_CONTROL_CLASS_NAME, "absolute top-2 right-4")}
            onPress={() =>
              navigation.navigate("Drawing", { projectId, drawingId: drawing.id, filter })
            }
          />
        </>
      )}
    </DrawingSwitcher>
  )
}
