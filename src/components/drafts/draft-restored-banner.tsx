import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import type { DraftController } from "@/hooks/drafts/use-draft-form"

export interface DraftRestoredBannerProps {
  draft: DraftController
}

export function DraftRestoredBanner({ draft }: DraftRestoredBannerProps): ReactElement | null {
  const { t } = useTranslation()
  if (!draft.isRestored) return null
  return (
    <Banner
      tone="muted"
      message={t("common.draft.restored")}
      action={{ label: t("common.draft.discard"), onPress: () => draft.discardDraft() }}
    />
  )
}
