import { isHiddenFromAccessibility, screen } from "@testing-library/react-native"
import type { TestInstance } from "test-renderer"

const CONTROL_ROLE_PATTERN = /^(button|checkbox|link|radio|switch|tab)$/
const NON_BLANK_PATTERN = /\S/

function isControl(element: TestInstance): boolean {
  return element.type === "TextInput" || element.props.onClick !== undefined
}

/** Returns each control that a screen reader would announce without a role or without a name. */
export function listInaccessibleControls() {
  const labelledInputs = screen
    .queryAllByLabelText(NON_BLANK_PATTERN)
    .filter((element) => element.type === "TextInput")
  const accessibleControls = new Set([
    ...screen.queryAllByRole(CONTROL_ROLE_PATTERN, { name: NON_BLANK_PATTERN }),
    ...labelledInputs,
  ])
  return screen.container
    .queryAll(isControl)
    .filter((control) => !accessibleControls.has(control) && !isHiddenFromAccessibility(control))
    .map((control) => control.toJSON())
}
