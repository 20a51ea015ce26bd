import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { ContactButtons } from "@/components/companies/contact-buttons"
import { Text } from "@/components/ui/text"
import type { Contact } from "@/domain/entities/company"
import { joinTexts } from "@/domain/join-texts"

export interface ContactRowProps {
  contact: Contact
  /** Also shows the phone number and the e-mail address. */
  isDetailed?: boolean
  onPress: () => void
}

export function ContactRow({
  contact,
  isDetailed = false,
  onPress,
}: ContactRowProps): ReactElement {
  const details = isDetailed ? [contact.role, contact.phone, contact.email] : [contact.role]
  const detailsText = joinTexts(details, "\n")

  return (
    <View className="flex-row items-center pr-3">
      <Pressable
        role="button"
        aria-label={contact.name}
        aria-valuetext={detailsText}
        className="min-h-16 flex-1 justify-center gap-0.5 py-2.5 pr-2 pl-4 active:opacity-60"
        onPress={onPress}
      >
        <Text
          variant={isDetailed ? "body" : "label"}
          numberOfLines={isDetailed ? undefined : 2}
          className="font-medium"
        >
          {contact.name}
        </Text>
        {detailsText !== "" && (
          <Text variant="secondary" tone="muted">
            {detailsText}
          </Text>
        )}
      </Pressable>
      <ContactButtons contact={contact} />
    </View>
  )
}
