import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { Keyboard, Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Separator } from "@/components/ui/separator"
import { Text, type TextProps } from "@/components/ui/text"
import { findSearchExcerpt, type SearchExcerpt } from "@/domain/search/search-excerpt"
import {
  SEARCH_RESULT_TABS,
  type SearchResult,
  type SearchResultType,
} from "@/domain/search/search-results"
import { useOpenProjectTab } from "@/hooks/projects/use-open-project-tab"
import { useFormatters } from "@/hooks/use-formatters"

export interface SearchResultRowProps {
  type: SearchResultType
  result: SearchResult
  terms: string[]
}

export function SearchResultRow({ type, result, terms }: SearchResultRowProps): ReactElement {
  const { formatDate } = useFormatters()
  const openProjectTab = useOpenProjectTab()
  const { projectId, projectName, recordId, values } = result
  const title = type === "diary" ? formatDate(result.title, "full") : result.title
  const titleExcerpt = type === "diary" ? null : findSearchExcerpt(title, terms)
  const valueExcerpt = titleExcerpt
    ? undefined
    : values.map((value) => findSearchExcerpt(value, terms)).find((excerpt) => excerpt !== null)

  function handlePress(): void {
    Keyboard.dismiss()
    openProjectTab(projectId, { tab: SEARCH_RESULT_TABS[type], recordId })
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}, ${projectName}`}
        className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
        onPress={handlePress}
      >
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="font-medium">
            {titleExcerpt ? <ExcerptSpans excerpt={titleExcerpt} variant="body" /> : title}
          </Text>
          {valueExcerpt && (
            <Text variant="secondary" tone="muted" numberOfLines={2}>
              <ExcerptSpans excerpt={valueExcerpt} variant="secondary" />
            </Text>
          )}
          {type !== "project" && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {projectName}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} tone="muted" />
      </Pressable>
      <Separator className="ml-4" />
    </>
  )
}

interface ExcerptSpansProps extends Pick<TextProps, "variant"> {
  excerpt: SearchExcerpt
}

function ExcerptSpans({ excerpt, variant }: ExcerptSpansProps): ReactElement {
  return (
    <>
      {excerpt.before}
      <Text variant={variant} className="bg-border font-bold">
        {excerpt.match}
      </Text>
      {excerpt.after}
    </>
  )
}
