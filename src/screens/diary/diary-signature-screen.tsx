import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SignatureForm } from "@/components/diary/signature-form"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import type { DiaryEntry } from "@/domain/entities/diary-entry"
import { useDiaryEntryQuery } from "@/hooks/diary/use-diary-queries"
import {
  useDiaryFormSessionQuery,
  useSignatureFormSessionQuery,
} from "@/hooks/diary/use-diary-session-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function DiarySignatureScreen({
  route,
  navigation,
}: StackScreenProps<"DiarySignature">): ReactElement {
  const { projectId, diaryEntryId } = route.params
  const { t } = useTranslation()
  const editSessionQuery = useDiaryFormSessionQuery(projectId, diaryEntryId)
  const entryQuery = useDiaryEntryQuery(diaryEntryId)

  // A signed entry has no form, so the text and photos of its draft would become unreachable.
  if (editSessionQuery.data?.restoredDraft) {
    return (
      <Screen>
        <ScreenHeader title={t("diary.signature.title")} onBack={() => navigation.goBack()} />
        <EmptyState
          icon={Pencil}
          title={t("diary.signature.draftTitle")}
          message={t("diary.signature.draftMessage")}
          action={{
            label: t("diary.signature.openDraft"),
            onPress: () => navigation.replace("DiaryForm", route.params),
          }}
        />
      </Screen>
    )
  }
  return (
    <ScreenQueryBoundary query={editSessionQuery}>
      {() => (
        <ScreenQueryBoundary query={entryQuery}>
          {(entry) => entry && <SignatureSession entry={entry} />}
        </ScreenQueryBoundary>
      )}
    </ScreenQueryBoundary>
  )
}

function SignatureSession({ entry }: { entry: DiaryEntry }): ReactElement {
  const sessionQuery = useSignatureFormSessionQuery(entry)
  return (
    <ScreenQueryBoundary query={sessionQuery}>
      {(session) => <SignatureForm entry={entry} session={session} />}
    </ScreenQueryBoundary>
  )
}
