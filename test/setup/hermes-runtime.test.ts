test("a method that Hermes lacks is absent", () => {
  expect("toSorted" in Array.prototype).toBe(false)
})

test("a dynamic import loads an ES module package", async () => {
  const { unzip } = await import("unzipit")

  expect(unzip).toBeInstanceOf(Function)
})
