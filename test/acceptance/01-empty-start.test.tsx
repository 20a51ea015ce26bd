import { screen } from "@testing-library/react-native"

import { renderApp } from "@test/render-app"

test("a fresh install shows the empty project list with a Create button", async () => {
  await renderApp()

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Create project" })).toBeOnTheScreen()
})
