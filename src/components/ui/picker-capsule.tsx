import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState, type ReactElement } from "react"

import { Capsule } from "@/components/ui/capsule"
import type { Option } from "@/components/ui/option"
import { OptionPickerSheet, type OptionPaging } from "@/components/ui/option-picker-sheet"

export interface PickerCapsuleProps {
  /** The filtered property, such as "Trade". */
  label: string
  /** The label of the option that removes the filter. */
  allLabel: string
  options: readonly Option[]
  paging?: OptionPaging
  /** Null while nothing is filtered. */
  value: string | null
  onChange: (value: string | null) => void
}

/** A filter whose options open in a sheet. */
export function PickerCapsule({
  label,
  allLabel,
  options,
  paging,
  value,
  onChange,
}: PickerCapsuleProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const selectedLabel = options.find((option) => option.value === value)?.label
  return (
    <>
      <Capsule
        label={selectedLabel ?? label}
        aria-label={label}
        aria-valuetext={selectedLabel}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionPickerSheet
        isOpen={isSheetOpen}
        title={label}
        options={[{ value: "", label: allLabel }, ...options]}
        paging={paging}
        value={value ?? ""}
        onSelect={(selectedValue) => onChange(selectedValue || null)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
