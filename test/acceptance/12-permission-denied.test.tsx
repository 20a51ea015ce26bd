import { screen } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, openProjectTab, pressButton } from "@test/user-actions"

test("with camera access denied, the explanation is shown and the defect saves without a photo", async () => {
  const context = await createTestContext()
  await createProjectFixture(context)
  const adapters = await renderApp(context.adapters)
  await openProjectTab("Defects")
  await pressButton("New defect")
  await fillField("Title", "Cracked screed")

  adapters.photoPicker.queueDenial()
  await pressButton("Take photo")

  expect(await screen.findByText(/no access to the camera/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen()
  await pressButton("Save")
  expect(await screen.findByRole("button", { name: "#1 Cracked screed" })).toBeOnTheScreen()
})
