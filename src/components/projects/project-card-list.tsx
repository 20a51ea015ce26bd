import { useNavigation } from "@react-navigation/native"
import { FlashList } from "@shopify/flash-list"
import ListFilter from "lucide-react-native/icons/list-filter"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BackupPrompt } from "@/components/archive/backup-prompt"
import { ProjectCard } from "@/components/projects/project-card"
import { ReminderPermissionBanner } from "@/components/reminders/reminder-permission-banner"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterCapsules } from "@/components/ui/filter-capsules"
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-button"
import type { ProjectSummary } from "@/database/repositories/project-summary-repository"
import { PROJECT_STATUSES, type ProjectStatus } from "@/domain/entities/project"

export interface ProjectCardListProps {
  summaries: ProjectSummary[]
}

export function ProjectCardList({ summaries }: ProjectCardListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [statusFilter, setStatusFilter] = useState<ProjectStatus | "all">("all")

  return (
    <View className="flex-1 gap-3">
      <FilterCapsules
        options={[
          { value: "all", label: t("common.all") },
          ...PROJECT_STATUSES.map((value) => ({ value, label: t(`projects.statuses.${value}`) })),
        ]}
        value={statusFilter}
        onChange={setStatusFilter}
      />
      <FlashList
        key={statusFilter}
        data={summaries.filter(({ status }) => statusFilter === "all" || status === statusFilter)}
        keyExtractor={(summary) => summary.id}
        // A changed project moves to the top, where it has to stay in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        ListHeaderComponent={
          <>
            <ReminderPermissionBanner className="mx-4 mb-3" />
            <BackupPrompt className="mx-4 mb-3" />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListFilter}
            title={t("projects.noMatches")}
            actionVariant="secondary"
            action={{ label: t("projects.showAll"), onPress: () => setStatusFilter("all") }}
          />
        }
        renderItem={({ item: summary }) => (
          <ProjectCard
            summary={summary}
            onPress={() => navigation.navigate("Project", { projectId: summary.id })}
          />
        )}
      />
    </View>
  )
}
