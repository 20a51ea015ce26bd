import { expoContactPicker } from "@/device/expo/expo-contact-picker"

jest.mock("expo-contacts", () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}))

const { Contact, requestPermissionsAsync } = jest.requireMock<{
  Contact: { presentPicker: jest.Mock }
  requestPermissionsAsync: jest.Mock
}>("expo-contacts")
const getDetails = jest.fn()

beforeEach(() => {
  jest.clearAllMocks()
  requestPermissionsAsync.mockResolvedValue({ granted: true })
  Contact.presentPicker.mockResolvedValue({ getDetails })
})

test("returns the first phone number and e-mail address of the picked contact", async () => {
  getDetails.mockResolvedValue({
    fullName: "Eva Roth",
    jobTitle: "Foreman",
    phones: [{ number: "030 123" }, { number: "030 456" }],
    emails: [{ address: "eva@example.com" }],
  })

  expect(await expoContactPicker.pickContact()).toEqual({
    status: "picked",
    contact: { name: "Eva Roth", role: "Foreman", phone: "030 123", email: "eva@example.com" },
  })
})

test("names a contact without a person's name after its company", async () => {
  getDetails.mockResolvedValue({ fullName: null, company: "Roth GmbH", jobTitle: "", phones: [] })

  expect(await expoContactPicker.pickContact()).toEqual({
    status: "picked",
    contact: { name: "Roth GmbH", role: null, phone: null, email: null },
  })
})

test("reports a cancelled picker", async () => {
  Contact.presentPicker.mockResolvedValue(null)

  expect(await expoContactPicker.pickContact()).toEqual({ status: "cancelled" })
})

test("does not open the picker without the permission", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await expoContactPicker.pickContact()).toEqual({ status: "denied" })
  expect(Contact.presentPicker).not.toHaveBeenCalled()
})

test("rejects when the contact's details cannot be read", async () => {
  getDetails.mockRejectedValue(new Error("Contact not found"))

  await expect(expoContactPicker.pickContact()).rejects.toThrow("Contact not found")
})
