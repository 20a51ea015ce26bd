test("a method that Hermes lacks is absent", () => {
  expect("toSorted" in Array.prototype).toBe(false)
})
