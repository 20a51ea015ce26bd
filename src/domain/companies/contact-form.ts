import { z } from "zod"

import type { Contact } from "@/domain/entities/company"
import {
  createRequiredNameField,
  optionalEmailField,
  optionalNameField,
} from "@/domain/form-fields"

const MIN_PHONE_DIGIT_COUNT = 3
/** The 15 digits of E.164, an international prefix and a trunk prefix. */
const MAX_PHONE_DIGIT_COUNT = 18

// Only digits are counted, because address books add invisible direction marks and any punctuation.
function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, "").length
  return digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= MAX_PHONE_DIGIT_COUNT
}

export const contactFormSchema = z.object({
  name: createRequiredNameField("companies.errors.contactNameRequired"),
  role: optionalNameField,
  phone: optionalNameField.refine(
    (phone) => phone === null || isPhoneNumber(phone),
    "companies.errors.phoneInvalid",
  ),
  email: optionalEmailField,
})

export type ContactFormValues = z.input<typeof contactFormSchema>

export function buildContactFormValues(contact: Contact | null): ContactFormValues {
  return {
    name: contact?.name ?? "",
    role: contact?.role ?? "",
    phone: contact?.phone ?? "",
    email: contact?.email ?? "",
  }
}
