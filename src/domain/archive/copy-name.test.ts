import { buildCopyName } from "@/domain/archive/copy-name"

test("takes the lowest unused number", () => {
  expect(buildCopyName("Haus", ["Haus", "Haus (2)", "Haus (4)"])).toBe("Haus (3)")
})

test("shortens a long name to 120 characters without splitting an emoji", () => {
  expect(buildCopyName(`${"a".repeat(115)}🏠abc`, [])).toBe(`${"a".repeat(115)} (2)`)
})
