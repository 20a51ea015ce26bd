import type { UseQueryResult } from "@tanstack/react-query"

import { getProject, listProjects } from "@/database/repositories/project-repository"
import {
  countProjectRecords,
  listProjectSummaries,
  type ProjectSummary,
  type RecordCount,
} from "@/database/repositories/project-summary-repository"
import type { Project } from "@/domain/entities/project"
import {
  buildNewProjectInput,
  buildProjectFormValues,
  type ProjectFormValues,
} from "@/domain/projects/project-form"
import { useFormSessionQuery, type FormSession } from "@/hooks/drafts/use-form-session-query"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useFormatters } from "@/hooks/use-formatters"
import { useDefaultCurrency } from "@/hooks/use-settings"
import { useToday } from "@/hooks/use-today"

export function useProjectQuery(projectId: string): UseQueryResult<Project> {
  return useDatabaseQuery(["project", projectId], (executor) => getProject(executor, projectId))
}

export function useProjectNameQuery(projectId: string | null): UseQueryResult<string | null> {
  return useDatabaseQuery(["projectName", projectId], async (executor) =>
    projectId === null ? null : (await getProject(executor, projectId)).name,
  )
}

export function useProjectListQuery(): UseQueryResult<Project[]> {
  return useDatabaseQuery(["projectList"], listProjects)
}

export function useProjectSummariesQuery(): UseQueryResult<ProjectSummary[]> {
  const today = useToday()
  return useDatabaseQuery(["projectSummaries", today], (executor) =>
    listProjectSummaries(executor, today),
  )
}

export function useProjectRecordCountsQuery(projectId: string): UseQueryResult<RecordCount[]> {
  return useDatabaseQuery(["projectRecordCounts", projectId], (executor) =>
    countProjectRecords(executor, projectId),
  )
}

export function useProjectFormSessionQuery(
  projectId: string | null,
): UseQueryResult<FormSession<ProjectFormValues>> {
  const { locale } = useFormatters()
  const defaultCurrency = useDefaultCurrency()
  return useFormSessionQuery(
    { formName: "project", projectId, recordId: projectId },
    async (executor) => {
      const project =
        projectId === null
          ? buildNewProjectInput(defaultCurrency, (await listProjects(executor))[0])
          : await getProject(executor, projectId)
      return buildProjectFormValues(project, locale)
    },
  )
}
