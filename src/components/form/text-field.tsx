import { useMemo, type ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { ScrollView } from "react-native"

import { FieldFrame } from "@/components/form/field-frame"
import { FieldInput } from "@/components/form/field-input"
import type { FieldProps } from "@/components/form/field-props"
import { useField } from "@/components/form/use-field"
import { Capsule } from "@/components/ui/capsule"
import type { InputProps } from "@/components/ui/input"
import { buildSearchTerms, buildSearchText } from "@/domain/search-text"

const MAX_SUGGESTION_COUNT = 8

type ForwardedInputProps = Pick<
  InputProps,
  | "placeholder"
  | "multiline"
  | "keyboardType"
  | "autoCapitalize"
  | "autoComplete"
  | "autoCorrect"
  | "autoFocus"
  | "returnKeyType"
  | "onSubmitEditing"
>

export interface TextFieldProps<TValues extends FieldValues, TOutput>
  extends FieldProps<TValues, TOutput>, ForwardedInputProps {
  /** Distinct texts offered under the field while they contain its text, or its text is one of them. */
  suggestions?: readonly string[]
}

function useMatchingSuggestions(
  suggestions: readonly string[] | undefined,
  text: string,
): string[] {
  const searchTexts = useMemo(
    () => suggestions?.map((suggestion) => buildSearchText([suggestion])) ?? [],
    [suggestions],
  )
  if (suggestions === undefined) return []

  const terms = suggestions.includes(text) ? [] : buildSearchTerms(text)
  return suggestions
    .filter(
      (_, index) => terms.length === 0 || terms.some((term) => searchTexts[index]?.includes(term)),
    )
    .filter((suggestion) => suggestion !== text)
    .slice(0, MAX_SUGGESTION_COUNT)
}

export function TextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  onValueChange,
  className,
  suggestions,
  ...inputProps
}: TextFieldProps<TValues, TOutput>): ReactElement {
  const field = useField({ control, name, label, hint, onValueChange, className })
  const matchingSuggestions = useMatchingSuggestions(suggestions, field.value)

  return (
    <FieldFrame {...field.frameProps}>
      <FieldInput field={field} label={label} {...inputProps} />
      {matchingSuggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {matchingSuggestions.map((suggestion) => (
            <Capsule
              key={suggestion}
              label={suggestion}
              onPress={() => field.setValue(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </FieldFrame>
  )
}
