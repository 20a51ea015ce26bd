import type { UseQueryResult } from "@tanstack/react-query"

import { getProject, listProjects } from "@/database/repositories/project-repository"
import type { Project } from "@/domain/entities/project"
import { useDatabaseQuery } from "@/hooks/use-database-query"

export function useProjectQuery(projectId: string): UseQueryResult<Project> {
  return useDatabaseQuery(["project", projectId], (executor) => getProject(executor, projectId))
}

export function useProjectListQuery(): UseQueryResult<Project[]> {
  return useDatabaseQuery(["projectList"], listProjects)
}
