import Mail from "lucide-react-native/icons/mail"
import Phone from "lucide-react-native/icons/phone"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { useToast } from "@/components/ui/toast"
import { buildEmailUrl, buildPhoneUrl } from "@/domain/companies/contact-urls"
import type { Contact } from "@/domain/entities/company"
import { useAdapters } from "@/hooks/use-service-context"

export interface ContactButtonsProps {
  contact: Pick<Contact, "name" | "phone" | "email">
}

/** A call button and an e-mail button, each shown only when the contact has that detail. */
export function ContactButtons({
  contact: { name, phone, email },
}: ContactButtonsProps): ReactElement {
  const { t } = useTranslation()
  const { linkOpener } = useAdapters()
  const { showToast } = useToast()

  function openUrl(url: string, failureMessage: string): void {
    linkOpener.openUrl(url).catch(() => showToast(failureMessage, "error"))
  }

  return (
    <View className="flex-row gap-2">
      {phone !== null && (
        <IconButton
          icon={Phone}
          variant="secondary"
          label={t("companies.contact.call", { name })}
          onPress={() =>
            openUrl(buildPhoneUrl(phone), t("companies.contact.callFailed", { phone }))
          }
        />
      )}
      {email !== null && (
        <IconButton
          icon={Mail}
          variant="secondary"
          label={t("companies.contact.sendEmail", { name })}
          onPress={() =>
            openUrl(buildEmailUrl(email), t("companies.contact.emailFailed", { email }))
          }
        />
      )}
    </View>
  )
}
