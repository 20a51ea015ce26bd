import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { listProjectStorage, type ProjectStorage } from "@/database/repositories/storage-repository"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useAdapters } from "@/hooks/use-service-context"
import { QUARANTINE_DIRECTORY } from "@/services/files/file-locations"
import { listDataFiles, type DataFile } from "@/services/recovery/data-files"

export function useProjectStorageQuery(): UseQueryResult<ProjectStorage[]> {
  return useDatabaseQuery(["projectStorage"], listProjectStorage)
}

export function useQuarantinedFilesQuery(): UseQueryResult<DataFile[]> {
  const { fileStore } = useAdapters()
  return useQuery({
    queryKey: ["quarantinedFiles"],
    queryFn: () => listDataFiles(fileStore, [QUARANTINE_DIRECTORY]),
  })
}
