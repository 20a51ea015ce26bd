test("a method that Hermes lacks is absent", () => {
  expect("toSorted" in Array.prototype).toBe(false)
})
test("TextDecoder rejects an encoding that Expo's polyfill lacks", () => {
  expect(() => new TextDecoder("windows-1252")).toThrow(RangeError)
})
