import { FlashList } from "@shopify/flash-list"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SearchResultRow } from "@/components/search/search-result-row"
import { SectionHeading } from "@/components/ui/section-heading"
import { Text } from "@/components/ui/text"
import { buildSearchTerms } from "@/domain/search-text"
import type { SearchResponse } from "@/hooks/search/use-search-query"

export interface SearchResultListProps {
  response: SearchResponse
}

/** Memoized, so that a keystroke does not render the previous results again. */
export const SearchResultList = memo(function SearchResultList({
  response: { query, groups },
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation()
  const terms = buildSearchTerms(query)

  return (
    <FlashList
      key={query}
      data={groups.flatMap((group) => group.results.map((result) => ({ group, result })))}
      keyExtractor={({ result }) => result.recordId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item: { group, result } }) => (
        <>
          {result === group.results[0] && (
            <SectionHeading
              title={t(`search.groups.${group.type}`)}
              detail={`${group.results.length}${group.isTruncated ? "+" : ""}`}
              className="px-4 pt-5 pb-1"
            />
          )}
          <SearchResultRow type={group.type} result={result} terms={terms} />
          {group.isTruncated && result === group.results.at(-1) && (
            <Text variant="secondary" tone="muted" className="px-4 py-3">
              {t("search.truncated", { count: group.results.length })}
            </Text>
          )}
        </>
      )}
    />
  )
})
