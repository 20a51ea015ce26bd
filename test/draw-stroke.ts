import { act, fireEvent, screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

/** Lays the surface out at 400 × 300 and drags from a quarter to three quarters of its width. */
export async function drawStroke(surfaceLabel: string) {
  const surface = await screen.findByRole("img", { name: surfaceLabel })
  await fireEvent(surface, "layout", { nativeEvent: { layout: { width: 400, height: 300 } } })
  // GestureDetector applies the handlers of the last render asynchronously.
  await act(() => new Promise(setImmediate))
  await act(() =>
    fireGestureHandler(getByGestureTestId("stroke"), [
      { state: State.BEGAN, x: 100, y: 150 },
      { state: State.ACTIVE, x: 100, y: 150 },
      { x: 300, y: 150 },
      { state: State.END, x: 300, y: 150 },
    ]),
  )
}
