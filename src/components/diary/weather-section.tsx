import Cloud from "lucide-react-native/icons/cloud"
import CloudFog from "lucide-react-native/icons/cloud-fog"
import CloudRain from "lucide-react-native/icons/cloud-rain"
import CloudSnow from "lucide-react-native/icons/cloud-snow"
import Snowflake from "lucide-react-native/icons/snowflake"
import Sun from "lucide-react-native/icons/sun"
import Wind from "lucide-react-native/icons/wind"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import type { DiaryFormHandle } from "@/components/diary/diary-form-types"
import { FormSection } from "@/components/form/form-section"
import { NumberField } from "@/components/form/number-field"
import { TextField } from "@/components/form/text-field"
import { Capsule } from "@/components/ui/capsule"
import type { IconComponent } from "@/components/ui/icon"
import {
  listWeatherTerms,
  toggleWeatherTerm,
  WEATHER_PRESETS,
  type WeatherPreset,
} from "@/domain/diary/weather-presets"

const PRESET_ICONS: Record<WeatherPreset, IconComponent> = {
  sunny: Sun,
  cloudy: Cloud,
  rain: CloudRain,
  wind: Wind,
  fog: CloudFog,
  snow: CloudSnow,
  frost: Snowflake,
}

export interface WeatherSectionProps {
  form: DiaryFormHandle
}

export function WeatherSection({ form: { control } }: WeatherSectionProps): ReactElement {
  const { t } = useTranslation()
  const { field } = useController({ control, name: "weather" })
  const selectedTerms = listWeatherTerms(field.value)

  return (
    <FormSection title={t("diary.conditions")}>
      <View className="gap-1.5">
        <TextField control={control} name="weather" label={t("diary.weather")} />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {WEATHER_PRESETS.map((preset) => {
            const term = t(`diary.weatherPresets.${preset}`)
            return (
              <Capsule
                key={preset}
                role="checkbox"
                aria-checked={selectedTerms.includes(term)}
                icon={PRESET_ICONS[preset]}
                label={term}
                isSelected={selectedTerms.includes(term)}
                onPress={() => field.onChange(toggleWeatherTerm(field.value, term))}
              />
            )
          })}
        </ScrollView>
      </View>
      <NumberField
        control={control}
        name="temperatureC"
        label={t("diary.temperature")}
        unit="°C"
        hasSignToggle
      />
    </FormSection>
  )
}
