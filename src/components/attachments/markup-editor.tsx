import { useNavigation } from "@react-navigation/native"
import Undo2 from "lucide-react-native/icons/undo-2"
import { useState, type ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FittedPhoto } from "@/components/attachments/fitted-photo"
import { MarkupToolbar } from "@/components/attachments/markup-toolbar"
import { StrokeSurface } from "@/components/attachments/stroke-surface"
import { useLayoutSize } from "@/components/attachments/use-layout-size"
import { DraftRestoredBanner } from "@/components/drafts/draft-restored-banner"
import { LeaveFormSheet } from "@/components/drafts/leave-form-sheet"
import { SaveErrorBanner } from "@/components/drafts/save-error-banner"
import { useSaveForm } from "@/components/drafts/use-save-form"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { setAttachmentMarkup } from "@/database/repositories/attachment-repository"
import { markupFormSchema, type MarkupFormValues } from "@/domain/attachments/markup-form"
import { buildMarkupGraphic, createMarkupShape } from "@/domain/attachments/markup-graphic"
import type { Photo } from "@/domain/attachments/photo"
import type { MarkupColor, MarkupTool } from "@/domain/entities/markup"
import type { Point } from "@/domain/geometry"
import type { VectorGraphic } from "@/domain/vector-graphic"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useCloseScreen } from "@/hooks/use-close-screen"

export interface MarkupEditorProps {
  photo: Photo
  session: FormSession<MarkupFormValues>
}

export function MarkupEditor({ photo, session }: MarkupEditorProps): ReactElement {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const navigation = useNavigation()
  const [containerSize, handleLayout] = useLayoutSize()
  const [tool, setTool] = useState<MarkupTool>("arrow")
  const [color, setColor] = useState<MarkupColor>("red")
  const { form, draft } = useDraftForm({
    session,
    schema: markupFormSchema,
    saveRecord: async (transaction, { markup }) => {
      await setAttachmentMarkup(transaction, photo.id, markup)
      return photo.id
    },
  })
  const saveForm = useSaveForm(draft)
  const { field } = useController({ control: form.control, name: "markup" })

  function buildPreviewGraphic(points: Point[]): VectorGraphic | null {
    const shape = createMarkupShape(tool, color, points)
    return shape && buildMarkupGraphic({ ...photo, markup: [shape] })
  }

  function handleStrokeEnd(points: Point[]): void {
    const shape = createMarkupShape(tool, color, points)
    if (shape) field.onChange([...form.getValues("markup"), shape])
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("attachments.markup.title")}
        right={
          <IconButton
            icon={Undo2}
            label={t("attachments.markup.undo")}
            disabled={field.value.length === 0}
            onPress={() => field.onChange(field.value.slice(0, -1))}
          />
        }
        onBack={() => navigation.goBack()}
      />
      <View className="flex-1 items-center justify-center" onLayout={handleLayout}>
        <FittedPhoto photo={{ ...photo, markup: field.value }} containerSize={containerSize}>
          <StrokeSurface
            label={t("attachments.markup.canvas")}
            buildGraphic={buildPreviewGraphic}
            onStrokeEnd={handleStrokeEnd}
          />
        </FittedPhoto>
      </View>
      <View className="gap-3 px-4 py-3">
        <DraftRestoredBanner draft={draft} />
        <SaveErrorBanner draft={draft} />
        <MarkupToolbar
          selectedTool={tool}
          selectedColor={color}
          onToolChange={setTool}
          onColorChange={setColor}
        />
        <Button
          label={t("common.save")}
          isLoading={draft.isSaving}
          onPress={() => saveForm(closeScreen)}
        />
      </View>
      <LeaveFormSheet draft={draft} />
    </Screen>
  )
}
