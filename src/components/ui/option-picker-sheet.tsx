import { BottomSheetFlatList } from "@gorhom/bottom-sheet"
import Plus from "lucide-react-native/icons/plus"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Banner } from "@/components/ui/banner"
import { playSelectionHaptic } from "@/components/ui/haptics"
import { ListRow } from "@/components/ui/list-row"
import type { Option } from "@/components/ui/option"
import { OptionRow } from "@/components/ui/option-row"
import { SearchInput } from "@/components/ui/search-input"
import type { SheetProps } from "@/components/ui/sheet"
import { SheetFrame } from "@/components/ui/sheet-frame"
import { Text } from "@/components/ui/text"
import { isSameName, matchesQuery } from "@/domain/search-text"

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8

export interface OptionCreation {
  /** Receives the trimmed search text. The caller selects the new option and closes the sheet. */
  onCreate: (name: string) => void
  /** Returns the message to show in place of the create row, or undefined for a valid name. */
  validateName: (name: string) => string | undefined
}

export interface OptionPaging {
  /** Receives the trimmed search text, and "" when the sheet closes. Must be a stable function. */
  onQueryChange: (query: string) => void
  onEndReached: () => void
}

export interface OptionPickerSheetProps<TValue extends string> extends Pick<
  SheetProps,
  "isOpen" | "onClose" | "title"
> {
  options: readonly Option<TValue>[]
  value: TValue | null
  /** Called after `onClose`. */
  onSelect: (value: TValue) => void
  /** Adds a row that creates an option from the search text. */
  creation?: OptionCreation
  /** For a caller that passes only the first matches as `options`. */
  paging?: OptionPaging
  emptyMessage?: string
}

export function OptionPickerSheet<TValue extends string>(
  props: OptionPickerSheetProps<TValue>,
): ReactElement | null {
  const { isOpen, paging } = props
  const onQueryChange = paging?.onQueryChange
  useEffect(() => {
    if (!isOpen) onQueryChange?.("")
  }, [isOpen, onQueryChange])

  if (!isOpen) return null
  const isSearchable =
    props.creation !== undefined ||
    paging !== undefined ||
    props.options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH

  return (
    <SheetFrame title={props.title} isFullHeight={isSearchable} onDismiss={props.onClose}>
      <OptionList {...props} isSearchable={isSearchable} />
    </SheetFrame>
  )
}

function OptionList<TValue extends string>({
  options,
  value,
  onSelect,
  onClose,
  creation,
  paging,
  emptyMessage,
  isSearchable,
}: OptionPickerSheetProps<TValue> & { isSearchable: boolean }): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [searchText, setSearchText] = useState("")
  const query = searchText.trim()
  const matchingOptions = options.filter(({ label, sublabel }) =>
    matchesQuery([label, sublabel ?? ""], query),
  )
  const isNewName =
    query !== "" && !matchingOptions.some((option) => isSameName(option.label, query))
  const nameErrorMessage = isNewName ? creation?.validateName(query) : undefined

  function handleSearchTextChange(text: string): void {
    setSearchText(text)
    paging?.onQueryChange(text.trim())
  }

  function handleSelect(selectedValue: TValue): void {
    playSelectionHaptic()
    onClose()
    onSelect(selectedValue)
  }

  return (
    <>
      {isSearchable && (
        <SearchInput
          label={creation ? t("ui.searchOrCreate") : t("ui.search")}
          autoCapitalize="words"
          value={searchText}
          className="mx-4 mb-2"
          onChangeText={handleSearchTextChange}
        />
      )}
      {nameErrorMessage ? (
        <Banner tone="destructive" message={nameErrorMessage} className="mx-4 mb-2" />
      ) : null}
      {creation && isNewName && !nameErrorMessage && (
        <ListRow
          icon={Plus}
          tone="default"
          label={t("ui.createOption", { name: query })}
          hasChevron={false}
          onPress={() => creation.onCreate(query)}
        />
      )}
      <BottomSheetFlatList
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        renderItem={({ item: option }) => (
          <OptionRow
            option={option}
            isSelected={option.value === value}
            onPress={() => handleSelect(option.value)}
          />
        )}
        onEndReached={paging?.onEndReached}
        ListEmptyComponent={
          <Text tone="muted" className="px-8 py-6 text-center">
            {query === "" ? (emptyMessage ?? t("ui.noOptions")) : t("ui.noMatches")}
          </Text>
        }
      />
    </>
  )
}
