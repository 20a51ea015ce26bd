import { act, screen } from "@testing-library/react-native"
import { DeviceEventEmitter } from "react-native"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Sheet, type SheetProps } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { VisibilityContext } from "@/hooks/use-is-visible"
import { renderComponent } from "@test/render-component"
import { fillField } from "@test/user-actions"

async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"))
}

describe("Sheet", () => {
  async function renderSheet(props: Partial<SheetProps> = {}, isScreenVisible = true) {
    const onClose = jest.fn()
    await renderComponent(
      <VisibilityContext value={isScreenVisible}>
        <Button label="Behind" onPress={jest.fn()} />
        <Sheet isOpen title="Choices" onClose={onClose} {...props}>
          <Text>Content</Text>
        </Sheet>
      </VisibilityContext>,
    )
    return onClose
  }

  test("renders no content while closed", async () => {
    await renderSheet({ isOpen: false })
    expect(screen.queryByText("Content")).toBeNull()
  })

  test("keeps its content mounted but hidden while its screen is covered", async () => {
    await renderSheet({}, false)
    expect(screen.getByText("Content", { includeHiddenElements: true })).toBeOnTheScreen()
    expect(screen.queryByText("Content")).toBeNull()
  })

  test("exposes its content to screen readers in place of the screen", async () => {
    await renderSheet()
    expect(screen.getByText("Content")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Behind" })).toBeNull()
  })

  test("closes on Back", async () => {
    const onClose = await renderSheet()
    await pressAndroidBack()
    expect(onClose).toHaveBeenCalledTimes(1)
  })

  test("ignores Back while it is not dismissible", async () => {
    const onClose = await renderSheet({ isDismissible: false })
    await pressAndroidBack()
    expect(onClose).not.toHaveBeenCalled()
  })
})

describe("ConfirmDialog", () => {
  async function renderDialog() {
    const onClose = jest.fn()
    await renderComponent(
      <ConfirmDialog
        isOpen
        title="Delete?"
        message="Everything is deleted."
        confirmLabel="Delete"
        confirmationText={'Haus "Süd"'}
        onConfirm={jest.fn()}
        onClose={onClose}
      />,
    )
    return onClose
  }

  test("cannot be confirmed with a part of the confirmation text", async () => {
    await renderDialog()
    await fillField("Confirmation", "Haus")
    expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled()
  })

  test("accepts the quotation marks and trailing space that a keyboard inserts", async () => {
    await renderDialog()
    await fillField("Confirmation", "Haus „Süd“ ")
    expect(screen.getByRole("button", { name: "Delete" })).toBeEnabled()
  })

  test("closes once on Back", async () => {
    const onClose = await renderDialog()
    await pressAndroidBack()
    expect(onClose).toHaveBeenCalledTimes(1)
  })
})
