import { screen } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, pressButton, searchAllProjects } from "@test/user-actions"

test("deleting a project removes its records from search and deletes its files", async () => {
  const context = await createTestContext()
  const { fileStore } = context.adapters
  const projectId = await createProjectFixture(context)
  const defectId = await createDefectFixture(context, projectId, { title: "Cracked screed" })
  await createPhotoFixture(context, projectId, { ownerType: "defect", ownerId: defectId })
  expect(fileStore.listFilePaths(fileStore.dataDirectoryUri)).toHaveLength(2)
  await renderApp(context.adapters)

  await pressButton("Haus Lindenweg")
  await pressButton("Project actions")
  await pressButton("Delete project")
  await fillField("Confirmation", "Haus Lindenweg")
  await pressButton("Delete")
  await screen.findByText("No projects yet")
  await searchAllProjects("screed")

  expect(await screen.findByText("Nothing found for “screed”")).toBeOnTheScreen()
  expect(fileStore.listFilePaths(fileStore.dataDirectoryUri)).toEqual([])
})
