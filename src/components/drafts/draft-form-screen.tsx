import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { DraftRestoredBanner } from "@/components/drafts/draft-restored-banner"
import { LeaveFormSheet } from "@/components/drafts/leave-form-sheet"
import { SaveErrorBanner } from "@/components/drafts/save-error-banner"
import { useSaveForm } from "@/components/drafts/use-save-form"
import { FormLayout } from "@/components/form/form-layout"
import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import type { FormValues } from "@/domain/entities/draft"
import { joinTexts } from "@/domain/join-texts"
import type { DraftForm } from "@/hooks/drafts/use-draft-form"
import { useProjectNameQuery } from "@/hooks/projects/use-project-queries"
import { useCloseScreen } from "@/hooks/use-close-screen"

export interface DraftFormScreenProps<Values extends FormValues, Input> {
  draftForm: DraftForm<Values, Input>
  title: string
  /** Precedes the name of the project. */
  subtitle?: string
  headerRight?: ReactNode
  /** Replaces the default of closing the screen. */
  onSaved?: (recordId: string) => void
  /** Replaces the Save button. */
  footer?: ReactNode
  children: ReactNode
}

/** The frame of every form screen: header, draft notices, Save and the question on leaving. */
export function DraftFormScreen<Values extends FormValues, Input>({
  draftForm: { form, draft },
  title,
  subtitle,
  headerRight,
  onSaved,
  footer,
  children,
}: DraftFormScreenProps<Values, Input>): ReactElement {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const projectName = useProjectNameQuery(draft.identity.projectId).data
  const saveForm = useSaveForm(draft)

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={joinTexts([subtitle, projectName])}
        right={headerRight}
        onBack={closeScreen}
      />
      <FormLayout
        control={form.control}
        footer={
          <>
            <SaveErrorBanner draft={draft} />
            {footer ?? (
              <Button
                label={t("common.save")}
                isLoading={draft.isSaving}
                onPress={() => saveForm(onSaved ?? closeScreen)}
              />
            )}
          </>
        }
      >
        <DraftRestoredBanner draft={draft} />
        {children}
      </FormLayout>
      <LeaveFormSheet draft={draft} />
    </Screen>
  )
}
