import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"

import { expoDatePicker } from "@/device/expo/expo-date-picker"

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

if (expoDatePicker.presentation !== "dialog") throw new Error('presentation must be "dialog"')
const { pickDate, dismissDialog } = expoDatePicker
const openDialog = jest.mocked(DateTimePickerAndroid.open)

test.each([0, 23])("returns the local day of a result at %i:30", async (hour) => {
  const value = new Date(2027, 2, 28, hour, 30)
  const nativeEvent = { timestamp: value.getTime(), utcOffset: 0 }
  openDialog.mockImplementation(({ onValueChange }) => onValueChange?.({ nativeEvent }, value))

  expect(await pickDate("2027-03-15")).toBe("2027-03-28")
})

test("opens at the local start of the initial date", async () => {
  openDialog.mockImplementation(({ onDismiss }) => onDismiss?.())

  await pickDate("2027-03-15")

  expect(openDialog.mock.lastCall?.[0].value).toEqual(new Date(2027, 2, 15))
})

test("returns null for a dismissed dialog", async () => {
  openDialog.mockImplementation(({ onDismiss }) => onDismiss?.())

  expect(await pickDate("2027-03-15")).toBeNull()
})

test("rejects when the dialog cannot open", async () => {
  openDialog.mockImplementation(({ onError }) => onError?.(new Error("No activity")))

  await expect(pickDate("2027-03-15")).rejects.toThrow("No activity")
})

test("dismisses the date dialog", async () => {
  await dismissDialog()

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date")
})
