import { useNavigation } from "@react-navigation/native"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import Hammer from "lucide-react-native/icons/hammer"
import Pencil from "lucide-react-native/icons/pencil"
import Share from "lucide-react-native/icons/share"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ExportProjectSheet } from "@/components/archive/export-project-sheet"
import { DeleteProjectDialog } from "@/components/projects/delete-project-dialog"
import { ActionSheet } from "@/components/ui/action-sheet"
import { IconButton } from "@/components/ui/icon-button"
import type { Project } from "@/domain/entities/project"

export interface ProjectMenuProps {
  project: Project
}

export function ProjectMenu({ project }: ProjectMenuProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [openAction, setOpenAction] = useState<"export" | "delete" | null>(null)
  const projectId = project.id

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t("projects.actions")}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={project.name}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t("projects.edit"),
            icon: Pencil,
            onPress: () => navigation.navigate("ProjectForm", { projectId }),
          },
          {
            label: t("projects.trades"),
            icon: Hammer,
            onPress: () => navigation.navigate("Trades", { projectId }),
          },
          { label: t("projects.export"), icon: Share, onPress: () => setOpenAction("export") },
          {
            label: t("projects.delete"),
            icon: Trash,
            tone: "destructive",
            onPress: () => setOpenAction("delete"),
          },
        ]}
      />
      {openAction === "export" && (
        <ExportProjectSheet project={project} onClose={() => setOpenAction(null)} />
      )}
      {openAction === "delete" && (
        <DeleteProjectDialog
          projectId={projectId}
          projectName={project.name}
          onClose={() => setOpenAction(null)}
        />
      )}
    </>
  )
}
