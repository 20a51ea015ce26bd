import { TextInput } from "react-native"

export function applyWebWorkarounds(): void {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement })

  // react-native-web reads the window dimensions from the visual viewport. In a wide window the
  // app's screen is the phone-sized body.
  Object.defineProperties(window.visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
  })
  window.visualViewport?.dispatchEvent(new Event("resize"))
}
