import type { UseQueryResult } from "@tanstack/react-query"

import {
  findDiaryEntry,
  findLastDiaryEntry,
  listCurrentAttendances,
} from "@/database/repositories/diary-list-repository"
import { findMarkupDraftPhotoId } from "@/database/repositories/draft-repository"
import { buildDiaryFormValues, type DiaryFormValues } from "@/domain/diary/diary-form"
import type { DiaryEntryDetails } from "@/domain/entities/diary-entry"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useFormatters } from "@/hooks/use-formatters"

/** The data is null once the entry is deleted. */
export function useDiaryEntryQuery(diaryEntryId: string): UseQueryResult<DiaryEntryDetails | null> {
  return useDatabaseQuery(["diaryEntry", diaryEntryId], (executor) =>
    findDiaryEntry(executor, diaryEntryId),
  )
}

/** Reads the newest entry that is dated `date` or earlier. */
export function useLastDiaryEntryQuery(
  projectId: string,
  date: string,
): UseQueryResult<DiaryEntryDetails | null> {
  return useDatabaseQuery(["lastDiaryEntry", projectId, date], (executor) =>
    findLastDiaryEntry(executor, projectId, date),
  )
}

/** Reads the form values that a new entry of `date` can copy. */
export function useLastEntryValuesQuery(
  projectId: string,
  date: string,
): UseQueryResult<DiaryFormValues | null> {
  const { locale } = useFormatters()
  return useDatabaseQuery(["lastDiaryEntryValues", projectId, date, locale], async (executor) => {
    const entry = await findLastDiaryEntry(executor, projectId, date)
    if (entry === null) return null
    const attendances = await listCurrentAttendances(executor, entry.id)
    return buildDiaryFormValues({ ...entry, attendances }, locale)
  })
}

export function useMarkupDraftPhotoIdQuery(diaryEntryId: string): UseQueryResult<string | null> {
  return useDatabaseQuery(["markupDraftPhotoId", diaryEntryId], (executor) =>
    findMarkupDraftPhotoId(executor, diaryEntryId),
  )
}
