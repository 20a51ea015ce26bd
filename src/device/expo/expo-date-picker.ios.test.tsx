import { fireEvent, render, screen } from "@testing-library/react-native"

import { expoDatePicker } from "@/device/expo/expo-date-picker"

if (expoDatePicker.presentation !== "inline") throw new Error('presentation must be "inline"')
const { CalendarView } = expoDatePicker

test.each([0, 23])("reports the local day of a selection at %i:30", async (hour) => {
  const onDateChange = jest.fn()
  await render(
    <CalendarView
      date="2027-03-15"
      locale="de-DE"
      accessibilityLabel="Calendar"
      onDateChange={onDateChange}
    />,
  )

  await fireEvent(screen.getByLabelText("Calendar"), "change", {
    nativeEvent: { timestamp: new Date(2027, 2, 28, hour, 30).getTime(), utcOffset: 0 },
  })

  expect(onDateChange).toHaveBeenCalledWith("2027-03-28")
})
