import { z } from "zod"

import { CURRENCIES } from "@/domain/currency"
import { attachmentTargetSchema } from "@/domain/entities/attachment"
import { instantSchema, longTextSchema, nameSchema } from "@/domain/entities/column-schemas"

export const LANGUAGES = ["en", "de"] as const
export type Language = (typeof LANGUAGES)[number]

const senderSchema = z.object({
  name: nameSchema.nullable(),
  companyName: nameSchema.nullable(),
  address: longTextSchema.nullable(),
  phone: nameSchema.nullable(),
  email: nameSchema.nullable(),
})
export type Sender = z.infer<typeof senderSchema>

export const settingsSchema = z.object({
  lockEnabled: z.boolean().default(false),
  remindersOn: z.boolean().default(false),
  /** Null follows the device. */
  currency: z.enum(CURRENCIES).nullable().default(null),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().default(null),
  sender: senderSchema.nullable().default(null),
  /** Reminders were switched off because the notification permission is denied. */
  notificationPermissionDenied: z.boolean().default(false),
  lastBackupAt: instantSchema.nullable().default(null),
  /** Set by a trigger on the projects table, and cleared by a backup. */
  firstChangeSinceBackupAt: instantSchema.nullable().default(null),
  backupPromptDismissedAt: instantSchema.nullable().default(null),
  /** Set while the camera or gallery is open, so that its result survives process death. */
  pendingPhotoTarget: attachmentTargetSchema.nullable().default(null),
})
export type Settings = z.infer<typeof settingsSchema>
