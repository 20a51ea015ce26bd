import {
  createAmountField,
  createRequiredNameField,
  createVatRateField,
  optionalEmailField,
  optionalLongTextField,
  type FieldSchema,
} from "@/domain/form-fields"

function getErrorKey(schema: FieldSchema<unknown>, text: string) {
  return schema.safeParse(text).error?.issues[0]?.message
}

const nameField = createRequiredNameField("projects.errors.nameRequired")

test("a name is trimmed", () => {
  expect(nameField.parse("  Haus Süd ")).toBe("Haus Süd")
})

test("a name of only spaces is missing", () => {
  expect(getErrorKey(nameField, "   ")).toBe("projects.errors.nameRequired")
})

test("a name of 120 characters is accepted", () => {
  expect(nameField.parse("x".repeat(120))).toHaveLength(120)
})

test("a name of 121 characters is too long", () => {
  expect(getErrorKey(nameField, "x".repeat(121))).toBe("common.errors.nameTooLong")
})

test("a text of 20,001 characters is too long", () => {
  expect(getErrorKey(optionalLongTextField, "x".repeat(20_001))).toBe("common.errors.textTooLong")
})

test("a blank optional text is null", () => {
  expect(optionalLongTextField.parse(" \n")).toBeNull()
})

test("a pasted NUL character is removed", () => {
  expect(optionalLongTextField.parse("before\0 after")).toBe("before after")
})

test("an e-mail address may have umlauts in its domain", () => {
  expect(optionalEmailField.parse("info@müller-bau.de ")).toBe("info@müller-bau.de")
})

test.each(["eva@gross,de", "eva@gross", "eva@gross.de.", "eva,b@gross.de"])(
  "the e-mail address %s is refused",
  (text) => {
    expect(getErrorKey(optionalEmailField, text)).toBe("common.errors.emailInvalid")
  },
)

test("an invalid amount names its cause", () => {
  expect(getErrorKey(createAmountField("de-DE"), "1,234")).toBe("common.errors.tooManyDecimals")
})

test.each(["", "100,01", "-1", "abc"])("the VAT rate %j is out of range", (text) => {
  expect(getErrorKey(createVatRateField("de-DE"), text)).toBe("common.errors.vatRateRange")
})
