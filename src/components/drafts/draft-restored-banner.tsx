import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { countDraftOwnedAttachments } from "@/domain/drafts"
import type { DraftController } from "@/hooks/drafts/use-draft-form"

export interface DraftRestoredBannerProps {
  draft: DraftController
}

export function DraftRestoredBanner({ draft }: DraftRestoredBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  if (!draft.isRestored) return null

  return (
    <>
      <Banner
        tone={draft.hasConflicts ? "warning" : "muted"}
        message={t(
          draft.hasConflicts ? "common.draft.restoredWithConflicts" : "common.draft.restored",
        )}
        action={{ label: t("common.draft.discard"), onPress: () => setIsDialogOpen(true) }}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={t("common.draft.discardTitle")}
        message={t("common.draft.discardMessage", {
          count: countDraftOwnedAttachments(draft.addedAttachments),
        })}
        confirmLabel={t("common.draft.confirmDiscard")}
        onConfirm={() => draft.discardDraft(() => setIsDialogOpen(false))}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  )
}
