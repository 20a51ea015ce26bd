import { waitFor } from "@testing-library/react-native"

import { updateSettings } from "@/database/repositories/settings-repository"
import { listZipPaths } from "@test/archive-actions"
import { createTestContext } from "@test/create-test-context"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { pressButton, selectOption } from "@test/user-actions"

test("with the lock on, an export prompts and then shares JSON, photos and PDF", async () => {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)
  const ownerId = await createDefectFixture(context, projectId)
  await createPhotoFixture(context, projectId, { ownerType: "defect", ownerId })
  await context.runWrite((transaction) => updateSettings(transaction, { lockEnabled: true }))
  const { authenticator, shareSheet } = await renderApp(context.adapters)
  await pressButton("Settings")
  let acceptPrompt = () => {}
  authenticator.queueResult(new Promise((resolve) => (acceptPrompt = () => resolve("success"))))

  await pressButton("Export project")
  await selectOption("Haus Lindenweg")
  await waitFor(() => expect(authenticator.prompts.at(-1)?.message).toBe("Confirm to share data"))
  expect(shareSheet.sharedFiles).toEqual([])
  acceptPrompt()

  const sharedFile = await waitFor(() => shareSheet.getLastSharedFile())
  expect(await listZipPaths(sharedFile.bytes)).toEqual([
    "report.pdf",
    "project.json",
    "defects/001-cracked-screed-1.jpg",
    "thumbnails/defects/001-cracked-screed-1.jpg",
  ])
})
