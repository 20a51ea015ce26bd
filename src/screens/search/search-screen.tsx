import { useNavigation } from "@react-navigation/native"
import Search from "lucide-react-native/icons/search"
import SearchX from "lucide-react-native/icons/search-x"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { QueryBoundary } from "@/components/query/query-boundary"
import { SearchResultList } from "@/components/search/search-result-list"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { SearchInput } from "@/components/ui/search-input"
import { useSearchQuery } from "@/hooks/search/use-search-query"

export function SearchScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [typedQuery, setTypedQuery] = useState("")
  const searchQuery = useSearchQuery(typedQuery)

  return (
    <Screen>
      <ScreenHeader title={t("search.title")} onBack={() => navigation.goBack()} />
      <SearchInput
        autoFocus
        label={t("search.fieldLabel")}
        value={typedQuery}
        className="mx-4 mt-1 mb-2"
        onChangeText={setTypedQuery}
      />
      <QueryBoundary query={searchQuery}>
        {(response) =>
          response !== null && response.groups.length > 0 ? (
            <SearchResultList response={response} />
          ) : (
            <ScrollView>
              {response === null ? (
                <EmptyState
                  icon={Search}
                  title={t("search.promptTitle")}
                  message={t("search.promptMessage")}
                />
              ) : (
                <EmptyState
                  icon={SearchX}
                  title={t("search.noResultsTitle", { query: response.query.trim() })}
                  message={t("search.noResultsMessage")}
                />
              )}
            </ScrollView>
          )
        }
      </QueryBoundary>
    </Screen>
  )
}
