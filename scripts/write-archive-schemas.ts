import { writeFileSync } from "node:fs"

import { z } from "zod"

import { backupManifestSchema, projectManifestSchema } from "@/formats/archive/manifest-schemas"

function writeJsonSchema(path: string, schema: z.ZodType): void {
  writeFileSync(path, `${JSON.stringify(z.toJSONSchema(schema), null, 2)}\n`)
}

writeJsonSchema("docs/schemas/project.schema.json", projectManifestSchema)
writeJsonSchema("docs/schemas/backup.schema.json", backupManifestSchema)
