import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { DraftRestoredBanner } from "@/components/drafts/draft-restored-banner"
import { SaveErrorBanner } from "@/components/drafts/save-error-banner"
import { QueryBoundary, type QueryBoundaryProps } from "@/components/query/query-boundary"
import { Button } from "@/components/ui/button"
import { Sheet, type SheetProps } from "@/components/ui/sheet"
import type { DraftController } from "@/hooks/drafts/use-draft-form"

export type DraftFormSheetProps<Session> = QueryBoundaryProps<Session> &
  Pick<SheetProps, "title" | "onClose">

/** A sheet that opens once its form session is loaded. Closing it keeps the form's draft. */
export function DraftFormSheet<Session>({
  query,
  children,
  ...sheetProps
}: DraftFormSheetProps<Session>): ReactElement {
  return (
    <Sheet isOpen={!query.isPending} {...sheetProps}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Sheet>
  )
}

export interface DraftFormSheetBodyProps {
  draft: DraftController
  saveLabel?: string
  onSave: () => void
  children: ReactNode
}

/** The draft notices and the Save button around the fields of a form in a sheet. */
export function DraftFormSheetBody({
  draft,
  saveLabel,
  onSave,
  children,
}: DraftFormSheetBodyProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <DraftRestoredBanner draft={draft} />
      {children}
      <SaveErrorBanner draft={draft} />
      <Button label={saveLabel ?? t("common.save")} isLoading={draft.isSaving} onPress={onSave} />
    </>
  )
}
