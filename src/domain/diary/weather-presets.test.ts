import { toggleWeatherTerm } from "@/domain/diary/weather-presets"

test("a preset fills an empty text", () => {
  expect(toggleWeatherTerm("", "Rain")).toBe("Rain")
})

test("a preset is appended to typed text", () => {
  expect(toggleWeatherTerm("2,5 mm overnight", "Rain")).toBe("2,5 mm overnight, Rain")
})

test("a preset that is in the text is removed", () => {
  expect(toggleWeatherTerm("Rain, Wind", "Rain")).toBe("Wind")
})
