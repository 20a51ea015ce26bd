import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import type { DraftController } from "@/hooks/drafts/use-draft-form"

export interface SaveErrorBannerProps {
  draft: DraftController
}

export function SaveErrorBanner({ draft }: SaveErrorBannerProps): ReactElement | null {
  const { t } = useTranslation()
  if (draft.saveFailure === null) return null
  return <Banner tone="destructive" message={t(`common.errors.${draft.saveFailure}`)} />
}
