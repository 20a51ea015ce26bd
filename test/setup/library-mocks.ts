jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)

jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  __esModule: true,
  default: jest.requireActual("./static-bottom-sheet").StaticBottomSheet,
}))

// Metro compiles the stylesheet, so under Jest no class or variable has a value.
jest.mock("uniwind", () => ({
  ...jest.requireActual("uniwind"),
  useCSSVariable: () => "#000000",
}))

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
