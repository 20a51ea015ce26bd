import { z } from "zod"

import type { Sender } from "@/domain/entities/settings"
import { optionalEmailField, optionalLongTextField, optionalNameField } from "@/domain/form-fields"

/** The sender is a row of the settings table, so its key serves as the record's id. */
export const SENDER_RECORD_ID = "sender"

export type SenderFormValues = Record<keyof Sender, string>

/** Yields null when every field is empty. */
export const senderFormSchema: z.ZodType<Sender | null, SenderFormValues> = z
  .object({
    name: optionalNameField,
    companyName: optionalNameField,
    address: optionalLongTextField,
    phone: optionalNameField,
    email: optionalEmailField,
  })
  .transform((sender) => (Object.values(sender).every((value) => value === null) ? null : sender))

export function buildSenderFormValues(sender: Sender | null): SenderFormValues {
  return {
    name: sender?.name ?? "",
    companyName: sender?.companyName ?? "",
    address: sender?.address ?? "",
    phone: sender?.phone ?? "",
    email: sender?.email ?? "",
  }
}
