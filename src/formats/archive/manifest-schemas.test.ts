import { readFileSync } from "node:fs"

import { z } from "zod"

import { backupManifestSchema, projectManifestSchema } from "@/formats/archive/manifest-schemas"

// To update the files, run: npx tsx scripts/write-archive-schemas.ts
test.each([
  ["docs/schemas/project.schema.json", projectManifestSchema],
  ["docs/schemas/backup.schema.json", backupManifestSchema],
])("%s matches its zod schema", (path, schema) => {
  expect(JSON.parse(readFileSync(path, "utf8"))).toEqual(z.toJSONSchema(schema))
})
