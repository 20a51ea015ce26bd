import { configure } from "@testing-library/react-native"

// A wait can include the first transform of a screen's modules.
configure({ asyncUtilTimeout: 20_000 })

// Database reads and list measurements resolve outside `act`, and tests await their results with
// `findBy` queries. React documents this flag for such tests; `act` sets it while it runs.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})
