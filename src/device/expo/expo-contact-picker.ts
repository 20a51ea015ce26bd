import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts"

import type { ContactPicker } from "@/device/contact-picker"

const REQUESTED_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const

export const expoContactPicker: ContactPicker = {
  async pickContact() {
    // The picker returns only an identifier, and reading its details needs the permission.
    const permission = await requestPermissionsAsync()
    if (!permission.granted) return { status: "denied" }

    const contact = await Contact.presentPicker()
    if (!contact) return { status: "cancelled" }

    const details = await contact.getDetails(REQUESTED_FIELDS)
    return {
      status: "picked",
      contact: {
        name: details.fullName || details.company || "",
        role: details.jobTitle || null,
        phone: details.phones?.[0]?.number || null,
        email: details.emails?.[0]?.address || null,
      },
    }
  },
}
