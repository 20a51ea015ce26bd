import type { UseQueryResult } from "@tanstack/react-query"

import { findDiaryEntry, findLastDiaryEntry } from "@/database/repositories/diary-list-repository"
import type { AdditionFormValues } from "@/domain/diary/addition-form"
import {
  buildDiaryFormValues,
  buildNewDiaryFormValues,
  type DiaryFormValues,
} from "@/domain/diary/diary-form"
import type { DiaryEntry, SignatureInput } from "@/domain/entities/diary-entry"
import { useFormSessionQuery, type FormSession } from "@/hooks/drafts/use-form-session-query"
import { useFormatters } from "@/hooks/use-formatters"
import { useSettings } from "@/hooks/use-settings"
import { useToday } from "@/hooks/use-today"

export function useDiaryFormSessionQuery(
  projectId: string,
  diaryEntryId: string | null,
): UseQueryResult<FormSession<DiaryFormValues>> {
  const { locale } = useFormatters()
  const { sender } = useSettings()
  const today = useToday()
  return useFormSessionQuery(
    { formName: "diary", projectId, recordId: diaryEntryId },
    async (executor) => {
      const entry = diaryEntryId === null ? null : await findDiaryEntry(executor, diaryEntryId)
      if (entry !== null) return buildDiaryFormValues(entry, locale)
      const author = sender?.name ?? (await findLastDiaryEntry(executor, projectId, today))?.author
      return buildNewDiaryFormValues(today, author ?? "")
    },
  )
}

export function useSignatureFormSessionQuery({
  id,
  projectId,
  author,
}: DiaryEntry): UseQueryResult<FormSession<SignatureInput>> {
  const { sender } = useSettings()
  return useFormSessionQuery<SignatureInput>(
    { formName: "diary_signature", projectId, recordId: id },
    () => ({
      signerName: author ?? sender?.name ?? "",
      signature: [],
    }),
  )
}

export function useAdditionFormSessionQuery({
  id,
  projectId,
  signerName,
}: DiaryEntry): UseQueryResult<FormSession<AdditionFormValues>> {
  const { sender } = useSettings()
  return useFormSessionQuery({ formName: "diary_addition", projectId, recordId: id }, () => ({
    text: "",
    author: sender?.name ?? signerName ?? "",
  }))
}
