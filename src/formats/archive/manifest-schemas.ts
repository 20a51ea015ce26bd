import { z } from "zod"

import { exportedRecordsSchema } from "@/domain/archive/project-records"
import { instantSchema } from "@/domain/entities/column-schemas"
import { settingsSchema } from "@/domain/entities/settings"

/** Increment it with any change that an older app would import incompletely or wrongly. */
export const ARCHIVE_VERSION = 1

export const PROJECT_FORMAT = "baufolio-project"
export const BACKUP_FORMAT = "baufolio-backup"

export const PROJECT_MANIFEST_NAME = "project.json"
export const BACKUP_MANIFEST_NAME = "backup.json"
export const REPORT_NAME = "report.pdf"

const headerShape = { version: z.literal(ARCHIVE_VERSION), exportedAt: instantSchema }

export const projectHeaderSchema = z.object({ format: z.literal(PROJECT_FORMAT), ...headerShape })

export const projectManifestSchema = projectHeaderSchema.extend(exportedRecordsSchema.shape)
export type ProjectManifest = z.infer<typeof projectManifestSchema>

/** The lock and the reminders depend on one device's enrollment and permissions. */
const backupSettingsSchema = settingsSchema.pick({ currency: true, language: true, sender: true })
export type BackupSettings = z.infer<typeof backupSettingsSchema>

export const backupManifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  ...headerShape,
  settings: backupSettingsSchema,
  /** Each ends with a slash and has the layout of a project archive. */
  projectDirectories: z.array(z.string().endsWith("/")),
})
export type BackupManifest = z.infer<typeof backupManifestSchema>
