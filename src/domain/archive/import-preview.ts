import type { ProjectRecords } from "@/domain/archive/project-records"
import { listStoredFiles, sumSizeBytes } from "@/domain/archive/stored-file"
import type { Project } from "@/domain/entities/project"

const COUNTED_COLLECTIONS = [
  "invoices",
  "costItems",
  "defects",
  "diaryEntries",
  "companies",
  "schedulePhases",
  "attachments",
] as const

/** How the project with the same id on this device compares with the archived one. */
export interface LocalCopy {
  age: "newer" | "equal" | "older"
  updatedAt: string
}

export interface ProjectPreview extends Pick<Project, "id" | "name"> {
  recordCounts: { collectionName: (typeof COUNTED_COLLECTIONS)[number]; count: number }[]
  sizeBytes: number
  localCopy: LocalCopy | null
}

export interface ImportPreview {
  isBackup: boolean
  exportedAt: string
  projects: ProjectPreview[]
}

export interface ImportSelection {
  projectIds: string[]
  /** Applies to each selected project that has a local copy. */
  conflictResolution: "keep_both" | "replace"
}

function describeLocalCopy({ updatedAt }: Project, archivedProject: Project): LocalCopy {
  const differenceMs = Date.parse(updatedAt) - Date.parse(archivedProject.updatedAt)
  if (differenceMs === 0) return { age: "equal", updatedAt }
  return { age: differenceMs > 0 ? "newer" : "older", updatedAt }
}

export function buildProjectPreview(
  records: ProjectRecords,
  localProjects: Project[],
): ProjectPreview {
  const { id, name } = records.project
  const localProject = localProjects.find((project) => project.id === id)
  return {
    id,
    name,
    recordCounts: COUNTED_COLLECTIONS.map((collectionName) => ({
      collectionName,
      count: records[collectionName].length,
    })),
    sizeBytes: sumSizeBytes(records.attachments.flatMap(listStoredFiles)),
    localCopy: localProject ? describeLocalCopy(localProject, records.project) : null,
  }
}

/** Returns the projects that the device lacks, or all of them when it has each one. */
export function selectDefaultProjects(projects: ProjectPreview[]): ProjectPreview[] {
  const missingProjects = projects.filter(({ localCopy }) => localCopy === null)
  return missingProjects.length > 0 ? missingProjects : projects
}
