export const WEATHER_PRESETS = ["sunny", "cloudy", "rain", "wind", "fog", "snow", "frost"] as const
export type WeatherPreset = (typeof WEATHER_PRESETS)[number]

const SEPARATOR = ", "

/** A comma without a following space, as in "2,5 mm", is part of a term. */
export function listWeatherTerms(weather: string): string[] {
  return weather
    .split(SEPARATOR)
    .map((term) => term.trim())
    .filter((term) => term !== "")
}

/** Appends `term` to the text or removes it, and keeps whatever else was typed. */
export function toggleWeatherTerm(weather: string, term: string): string {
  const terms = listWeatherTerms(weather)
  const otherTerms = terms.filter((existingTerm) => existingTerm !== term)
  return (terms.includes(term) ? otherTerms : [...terms, term]).join(SEPARATOR)
}
