import { execFileSync } from "node:child_process"

import { addCalendarDays, countDaysBetween, getCalendarDate } from "@/domain/calendar-date"

test("a time just before midnight belongs to its local day", () => {
  expect(getCalendarDate(new Date(2027, 2, 28, 23, 59))).toBe("2027-03-28")
})

test("adding days crosses the end of a leap February", () => {
  expect(addCalendarDays("2028-02-20", 14)).toBe("2028-03-05")
})

test("the day count is negative for an earlier end date", () => {
  expect(countDaysBetween("2027-03-29", "2027-03-27")).toBe(-2)
})

// A Jest worker cannot change its time zone, so each case runs in a child process.
test.each(["Europe/Berlin", "America/Los_Angeles", "Pacific/Auckland"])(
  "2027-03-28 is displayed unchanged after three conversions in %s",
  (timeZone) => {
    const script = `
      const { getCalendarDate, parseCalendarDate } = require("./src/domain/calendar-date")
      const { createFormatters } = require("./src/i18n/formatters")
      let date = "2027-03-28"
      for (let count = 0; count < 3; count++) date = getCalendarDate(parseCalendarDate(date))
      process.stdout.write(createFormatters("de-DE").formatDate(date, "numeric"))
    `

    const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], {
      env: { ...process.env, TZ: timeZone },
      encoding: "utf8",
    })

    expect(output).toBe("28.03.2027")
  },
)
