import { ATTACHMENT_TABLES_SQL } from "@/database/migrations/0001-initial/attachments"
import { BACKUP_TRIGGERS_SQL } from "@/database/migrations/0001-initial/backup"
import { COMPANY_TABLES_SQL } from "@/database/migrations/0001-initial/companies"
import { DEFECT_TABLES_SQL } from "@/database/migrations/0001-initial/defects"
import { DIARY_TABLES_SQL } from "@/database/migrations/0001-initial/diary"
import { FINANCE_TABLES_SQL } from "@/database/migrations/0001-initial/finances"
import { PROJECT_TABLES_SQL } from "@/database/migrations/0001-initial/projects"
import { SCHEDULE_TABLES_SQL } from "@/database/migrations/0001-initial/schedule"

const INITIAL_MIGRATION = [
  PROJECT_TABLES_SQL,
  COMPANY_TABLES_SQL,
  FINANCE_TABLES_SQL,
  DEFECT_TABLES_SQL,
  DIARY_TABLES_SQL,
  SCHEDULE_TABLES_SQL,
  ATTACHMENT_TABLES_SQL,
  BACKUP_TRIGGERS_SQL,
].join("")

/**
 * One SQL script per schema version, starting at version 1. A released script never changes. They
 * are written by hand because drizzle-kit generates neither STRICT tables nor triggers.
 */
export const MIGRATIONS: readonly string[] = [INITIAL_MIGRATION]
