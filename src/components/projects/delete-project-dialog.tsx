import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useToast } from "@/components/ui/toast"
import { deleteProject } from "@/database/repositories/project-repository"
import { useProjectRecordCountsQuery } from "@/hooks/projects/use-project-queries"
import { useProjectMutation } from "@/hooks/use-service-mutation"
import { preventLineBreaks } from "@/i18n/formatters"

export interface DeleteProjectDialogProps {
  projectId: string
  projectName: string
  onClose: () => void
  /** Called before the navigation to the project list. */
  onDeleted?: () => void
}

export function DeleteProjectDialog({
  projectId,
  projectName,
  onClose,
  onDeleted,
}: DeleteProjectDialogProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const navigation = useNavigation()
  const contents = (useProjectRecordCountsQuery(projectId).data ?? [])
    .filter(({ count }) => count > 0)
    .map(({ tableName, count }) => t(`projects.recordCounts.${tableName}`, { count }))
    .map(preventLineBreaks)
    .join(", ")
  const deletion = useProjectMutation(
    projectId,
    (transaction) => deleteProject(transaction, projectId),
    {
      onSuccess: () => {
        onDeleted?.()
        showToast(t("common.deleted"))
        navigation.navigate("Home", { screen: "ProjectList" }, { pop: true })
      },
    },
  )

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("projects.deleteTitle")}
      message={contents ? t("projects.deleteContents", { contents }) : t("projects.deleteMessage")}
      confirmationText={projectName}
      confirmLabel={t("common.delete")}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  )
}
