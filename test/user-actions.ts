import { fireEvent, screen } from "@testing-library/react-native"

import type { FakeAdapters } from "@test/fakes/create-fake-adapters"

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }))
}

export async function selectTab(name: string) {
  await fireEvent.press(await screen.findByRole("tab", { name }))
}

/** Presses a filter capsule, a choice or a picker's row. */
export async function selectOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("radio", { name }))
}

export async function toggleSwitch(name: string) {
  await fireEvent.press(await screen.findByRole("switch", { name }))
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function pickDate(adapters: FakeAdapters, label: string, date: string) {
  adapters.datePicker.queueDate(date)
  await pressButton(label)
}

/** Opens a tab of a project from the project list. */
export async function openProjectTab(tabName: string, projectName = "Haus Lindenweg") {
  await pressButton(projectName)
  await selectTab(tabName)
}

/** Opens Search from the project list and types `query`. */
export async function searchAllProjects(query: string) {
  await pressButton("Search all projects")
  await fireEvent.changeText(await screen.findByRole("searchbox"), query)
}
