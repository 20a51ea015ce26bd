import type { ParseKeys } from "i18next"
import { useTranslation } from "react-i18next"

/** Returns a function that translates a validation message, which is a translation key. */
export function useErrorTranslator(): (errorKey: string) => string {
  const { t } = useTranslation()
  // zod types its messages as plain strings; translations.test.ts verifies that each key exists.
  return (errorKey) => t(errorKey as ParseKeys)
}
