import { fireEvent, screen } from "@testing-library/react-native"
import { useForm } from "react-hook-form"
import { KeyboardController } from "react-native-keyboard-controller"

import { NumberField } from "@/components/form/number-field"
import { PickerField } from "@/components/form/picker-field"
import { TextField } from "@/components/form/text-field"
import { renderComponent } from "@test/render-component"
import { fillField, pressButton, selectOption } from "@test/user-actions"

const COMPANY_OPTIONS = [
  { value: "1", label: "Müller Bau" },
  { value: "2", label: "Dach Berger" },
]

function TestForm() {
  const { control } = useForm({ defaultValues: { location: "", temperature: "", companyId: "" } })
  return (
    <>
      <TextField
        control={control}
        name="location"
        label="Location"
        suggestions={["Kitchen", "Attic"]}
      />
      <NumberField control={control} name="temperature" label="Temperature" hasSignToggle />
      <PickerField
        control={control}
        name="companyId"
        label="Company"
        options={COMPANY_OPTIONS}
        isClearable
        onCreate={jest.fn()}
      />
    </>
  )
}

beforeEach(async () => {
  await renderComponent(<TestForm />)
})

test("Return moves the focus to the next input", async () => {
  await fireEvent(screen.getByLabelText("Location"), "submitEditing")
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith("next")
})

test("a suggestion fills the text field", async () => {
  await fillField("Location", "kit")
  await pressButton("Kitchen")
  expect(screen.getByLabelText("Location")).toHaveDisplayValue("Kitchen")
})

test("suggestions that do not contain the typed text are hidden", async () => {
  await fillField("Location", "kit")
  expect(screen.queryByRole("button", { name: "Attic" })).toBeNull()
})

test("a text that equals one suggestion offers the others", async () => {
  await fillField("Location", "Kitchen")
  expect(screen.getByRole("button", { name: "Attic" })).toBeOnTheScreen()
})

test.each([
  ["3,5", "-3,5"],
  ["-3,5", "3,5"],
])("the sign toggle turns %s into %s", async (typedText, expectedText) => {
  await fillField("Temperature", typedText)
  await pressButton("Switch between plus and minus")
  expect(screen.getByLabelText("Temperature")).toHaveDisplayValue(expectedText)
})

test("a picker's search ignores umlaut spelling", async () => {
  await pressButton("Company")
  await fillField("Search or create", "mueller")
  expect(screen.getByRole("radio")).toHaveAccessibleName("Müller Bau")
})

test("a picker does not offer to create an existing name", async () => {
  await pressButton("Company")
  await fillField("Search or create", "dach berger")
  expect(screen.queryByRole("button", { name: /^Create/ })).toBeNull()
})

test("a picked option can be cleared", async () => {
  await pressButton("Company")
  await selectOption("Dach Berger")
  await pressButton("Clear Company")
  expect(screen.getByRole("button", { name: "Company" })).toHaveTextContent("Choose")
})
