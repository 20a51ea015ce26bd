jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)

// The library's own mock renders the content of closed sheets, and the real sheet waits for layout
// events forever. This keeps the real modal, stack and portal around a sheet that does not animate.
jest.mock("@gorhom/bottom-sheet/src/components/bottomSheet", () => ({
  __esModule: true,
  default: jest.requireActual("./static-bottom-sheet").StaticBottomSheet,
}))
jest.mock("@gorhom/bottom-sheet", () => {
  const componentDirectory = "@gorhom/bottom-sheet/src/components"
  const { StaticBackdrop, useStaticBottomSheet } = jest.requireActual("./static-bottom-sheet")
  return {
    ...jest.requireActual("@gorhom/bottom-sheet/mock"),
    BottomSheetModal: jest.requireActual(`${componentDirectory}/bottomSheetModal`).default,
    BottomSheetModalProvider: jest.requireActual(`${componentDirectory}/bottomSheetModalProvider`)
      .default,
    BottomSheetBackdrop: StaticBackdrop,
    BottomSheetView: jest.requireActual("react-native").View,
    useBottomSheet: useStaticBottomSheet,
    useBottomSheetScrollableCreator: () => jest.requireActual("react-native").ScrollView,
  }
})

// Jest has no layout engine. These sizes make FlashList render about the first 30 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 3000 }
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  }
})
