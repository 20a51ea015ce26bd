import BookUser from "lucide-react-native/icons/book-user"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import type { ContactPickResult, PickedContact } from "@/device/contact-picker"
import { useAdapters } from "@/hooks/use-service-context"

export interface AddressBookButtonProps {
  onPick: (contact: PickedContact) => void
}

/** Opens the device's address book, and explains a denied permission or a failure under itself. */
export function AddressBookButton({ onPick }: AddressBookButtonProps): ReactElement {
  const { t } = useTranslation()
  const { contactPicker, linkOpener } = useAdapters()
  const [status, setStatus] = useState<ContactPickResult["status"] | "idle" | "pending" | "failed">(
    "idle",
  )

  async function pickContact(): Promise<void> {
    setStatus("pending")
    try {
      const result = await contactPicker.pickContact()
      setStatus(result.status)
      if (result.status === "picked") onPick(result.contact)
    } catch {
      setStatus("failed")
    }
  }

  return (
    <View className="gap-3">
      <Button
        variant="secondary"
        icon={BookUser}
        label={t("companies.contact.pickFromAddressBook")}
        disabled={status === "pending"}
        onPress={() => void pickContact()}
      />
      {status === "denied" && (
        <Banner
          tone="warning"
          message={t("companies.contact.addressBookDenied")}
          action={{
            label: t("common.openSettings"),
            onPress: () => void linkOpener.openSystemSettings(),
          }}
        />
      )}
      {status === "failed" && (
        <Banner tone="warning" message={t("companies.contact.addressBookFailed")} />
      )}
    </View>
  )
}
