import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import type { AuthenticationPrompt } from "@/device/authenticator"

export function useAuthenticationPrompt(
  purpose: "unlock" | "export" | "changeSetting",
): AuthenticationPrompt {
  const { t } = useTranslation()
  const message = t(`lock.prompts.${purpose}`)
  const cancelLabel = t("common.cancel")
  return useMemo(() => ({ message, cancelLabel }), [message, cancelLabel])
}
