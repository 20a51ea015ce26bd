import { writeFileSync } from "node:fs"

import { MIGRATIONS } from "@/database/migrations/migrations"
import { saveDraft } from "@/database/repositories/draft-repository"
import { updateSettings } from "@/database/repositories/settings-repository"
import { buildDraftKey } from "@/domain/drafts"
import { ARCHIVE_VERSION } from "@/formats/archive/manifest-schemas"
import { createBackupBytes, createExportedProject } from "@test/archive-actions"

const OUTPUT_DIRECTORY = "test/fixtures/compatibility"

/** Writes the fixtures of the current versions. Those of a released version must not be rewritten. */
async function main(): Promise<void> {
  const { source, projectId, bytes } = await createExportedProject()
  await source.runWrite(async (transaction) => {
    const sender = {
      name: "Anna Berger",
      companyName: null,
      address: null,
      phone: null,
      email: null,
    }
    await updateSettings(transaction, { sender })
    const identity = { formName: "defect", projectId, recordId: null } as const
    await saveDraft(transaction, {
      ...identity,
      key: buildDraftKey(identity),
      baseValues: { title: "" },
      editedValues: { title: "Loose tile" },
      removedAttachmentIds: [],
    })
  })

  writeFileSync(`${OUTPUT_DIRECTORY}/project-v${ARCHIVE_VERSION}.zip`, bytes)
  writeFileSync(
    `${OUTPUT_DIRECTORY}/backup-v${ARCHIVE_VERSION}.zip`,
    await createBackupBytes(source),
  )
  await source.database.close()
  writeFileSync(
    `${OUTPUT_DIRECTORY}/database-v${MIGRATIONS.length}.db`,
    source.adapters.sqlDriver.fileBytes ?? "",
  )
}

void main()
