import { onlineManager } from "@tanstack/react-query"
import { screen, within } from "@testing-library/react-native"

import { createJpegBytes, describeJpeg } from "@test/fakes/jpeg-bytes"
import { renderApp, restartApp } from "@test/render-app"
import { fillField, openProjectTab, pressButton } from "@test/user-actions"
import { createTestContext } from "@test/create-test-context"
import { createProjectFixture } from "@test/fixtures/project-fixture"

afterEach(() => onlineManager.setOnline(true))

test("a diary entry with a photo is saved offline and shows after a restart", async () => {
  onlineManager.setOnline(false)
  const context = await createTestContext()
  await createProjectFixture(context)
  const adapters = await renderApp(context.adapters)
  adapters.photoPicker.queuePhoto({ bytes: createJpegBytes({ comment: "floor slab" }) })

  await openProjectTab("Diary")
  await pressButton("New diary entry")
  await fillField("Work done", "Poured the floor slab")
  await pressButton("Take photo")
  await screen.findByRole("button", { name: "Photo 1" })
  await pressButton("Save")
  await screen.findByRole("button", { name: "Poured the floor slab" })
  await restartApp(adapters)
  await openProjectTab("Diary")

  expect(await screen.findByRole("button", { name: "Poured the floor slab" })).toBeOnTheScreen()
  const image = within(screen.getByRole("button", { name: "Photo 1" })).getByTestId("stored-image")
  const imageBytes = adapters.fileStore.getFileBytes(image.props.source[0].uri)
  expect(describeJpeg(imageBytes).comment).toBe("floor slab")
})
