import {
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet"
import { FlashList } from "@shopify/flash-list"
import { act, render, screen, waitFor } from "@testing-library/react-native"
import { createRef } from "react"
import { Text } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"

async function renderSheet() {
  const sheetRef = createRef<BottomSheetModal>()
  const onDismiss = jest.fn()
  const onChange = jest.fn()
  await render(
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <BottomSheetModal ref={sheetRef} onDismiss={onDismiss} onChange={onChange}>
          <BottomSheetScrollView>
            <Text>Sheet content</Text>
          </BottomSheetScrollView>
        </BottomSheetModal>
      </BottomSheetModalProvider>
    </GestureHandlerRootView>,
  )
  return { sheetRef, onDismiss, onChange }
}

test("FlashList renders its rows", async () => {
  await render(
    <FlashList data={["Roof", "Cellar"]} renderItem={({ item }) => <Text>{item}</Text>} />,
  )

  expect(await screen.findByText("Cellar")).toBeOnTheScreen()
})

test("a closed sheet hides its content", async () => {
  await renderSheet()

  expect(screen.queryByText("Sheet content")).not.toBeOnTheScreen()
})

test("a presented sheet shows its content", async () => {
  const { sheetRef, onChange } = await renderSheet()

  await act(() => sheetRef.current?.present())

  expect(await screen.findByText("Sheet content")).toBeOnTheScreen()
  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1))
})

test("a dismissed sheet unmounts its content", async () => {
  const { sheetRef, onDismiss } = await renderSheet()
  await act(() => sheetRef.current?.present())
  await screen.findByText("Sheet content")

  await act(() => sheetRef.current?.dismiss())

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1))
  expect(screen.queryByText("Sheet content")).not.toBeOnTheScreen()
})
