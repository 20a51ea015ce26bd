import { Buffer } from "node:buffer"

import fc from "fast-check"

import { deleteProject } from "@/database/repositories/project-repository"
import type { ProjectManifest } from "@/formats/archive/manifest-schemas"
import { classifyArchiveImportError } from "@/services/archive/import-failure"
import {
  createExportedProject,
  createSecondDevice,
  editZip,
  importBytes,
  readManifest,
} from "@test/archive-actions"
import { listLeftoverFiles, readDataState, type DataState } from "@test/data-state"

const MUTATION_COUNT = 1000

const mutationArbitrary = fc.record({
  isDeflated: fc.boolean(),
  kind: fc.constantFrom("flip", "overwrite", "zero", "insert", "remove", "truncate"),
  /** Half of the mutations hit the central directory, which is a small part of the file. */
  isInDirectory: fc.boolean(),
  position: fc.nat(),
  bytes: fc.uint8Array({ minLength: 1, maxLength: 64 }),
})
type Mutation = typeof mutationArbitrary extends fc.Arbitrary<infer Value> ? Value : never

function applyMutation(original: Uint8Array, { kind, isInDirectory, position, bytes }: Mutation) {
  const archive = Buffer.from(original)
  const minIndex = isInDirectory ? archive.indexOf("PK\x01\x02") : 0
  const index = minIndex + (position % (archive.length - minIndex))
  const endIndex = Math.min(archive.length, index + bytes.length)
  switch (kind) {
    case "flip":
      return archive.fill(archive.readUInt8(index) ^ (1 << (position % 8)), index, index + 1)
    case "overwrite":
      return archive.fill(bytes, index, endIndex)
    case "zero":
      return archive.fill(0, index, endIndex)
    case "insert":
      return Buffer.concat([archive.subarray(0, index), bytes, archive.subarray(index)])
    case "remove":
      return Buffer.concat([archive.subarray(0, index), archive.subarray(endIndex)])
    case "truncate":
      return archive.subarray(0, index)
  }
}

/** A skipped file must be absent. Its thumbnail may be, because one mutation can damage both. */
function buildExpectedState(state: DataState, manifest: ProjectManifest, skippedPaths: string[]) {
  const anyDigest: unknown = expect.any(String)
  const skippedDigests = manifest.attachments
    .filter(({ fileUri }) => skippedPaths.includes(fileUri))
    .map(({ id, thumbnailUri }) => [id, thumbnailUri ? ["missing", anyDigest] : ["missing"]])
  return { ...state, fileDigests: { ...state.fileDigests, ...Object.fromEntries(skippedDigests) } }
}

test("each of 1,000 mutated archives ends in a clean refusal or a correct import", async () => {
  const { source, projectId, bytes: storedBytes } = await createExportedProject()
  const deflatedBytes = await editZip(storedBytes, () => {})
  const manifest = await readManifest(storedBytes)
  const sourceState = readDataState(source.adapters)
  const target = await createSecondDevice()
  const emptyState = readDataState(target.adapters)
  const outcomeNames = new Set<string>()

  for (const mutation of fc.sample(fc.noBias(mutationArbitrary), {
    seed: 4,
    numRuns: MUTATION_COUNT,
  })) {
    const bytes = applyMutation(mutation.isDeflated ? deflatedBytes : storedBytes, mutation)

    const outcome = await importBytes(target, bytes).catch(classifyArchiveImportError)

    const isRefused = typeof outcome === "string"
    const expectedState = isRefused
      ? emptyState
      : buildExpectedState(sourceState, manifest, outcome.skippedPaths)
    expect({ mutation, ...readDataState(target.adapters) }).toEqual({ mutation, ...expectedState })
    expect(listLeftoverFiles(target.adapters)).toEqual([])
    outcomeNames.add(isRefused ? outcome : "imported")
    if (!isRefused) await target.runWrite((transaction) => deleteProject(transaction, projectId))
  }

  // An unexpected exception is classified as "io_error".
  expect(outcomeNames).not.toContain("io_error")
  expect([...outcomeNames]).toEqual(
    expect.arrayContaining(["imported", "truncated", "damaged_directory", "damaged_json"]),
  )
})
