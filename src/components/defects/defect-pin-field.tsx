import { useNavigation } from "@react-navigation/native"
import MapPin from "lucide-react-native/icons/map-pin"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useController, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DrawingExcerptCard } from "@/components/drawings/drawing-excerpt-card"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import type { DefectFormInput, DefectFormValues } from "@/domain/defects/defect-form"
import { useDrawingsQuery } from "@/hooks/drawings/use-drawing-queries"

export interface DefectPinFieldProps {
  projectId: string
  control: Control<DefectFormValues, unknown, DefectFormInput>
}

/** Renders nothing in a project without drawings. */
export function DefectPinField({ projectId, control }: DefectPinFieldProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { value: pin, onChange } = useController({ control, name: "pin" }).field
  const drawings = useDrawingsQuery(projectId).data ?? []
  const drawing = drawings.find(({ id }) => id === pin?.drawingId)

  if (drawings.length === 0) return null
  if (pin === null || drawing === undefined) {
    return (
      <Button
        variant="secondary"
        size="compact"
        icon={MapPin}
        label={t("drawings.pin.place")}
        onPress={() => navigation.navigate("PinPlacement", { projectId })}
      />
    )
  }
  return (
    <DrawingExcerptCard
      drawing={drawing}
      position={pin}
      defect={null}
      label={t("drawings.pin.move")}
      action={
        <IconButton icon={X} label={t("drawings.pin.remove")} onPress={() => onChange(null)} />
      }
      onPress={() => navigation.navigate("PinPlacement", { projectId, pin })}
    />
  )
}
