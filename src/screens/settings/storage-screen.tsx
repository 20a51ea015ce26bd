import ShieldCheck from "lucide-react-native/icons/shield-check"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { QueryBoundary } from "@/components/query/query-boundary"
import { QuarantineSection } from "@/components/storage/quarantine-section"
import { StorageCheck } from "@/components/storage/storage-check"
import { StorageUsage } from "@/components/storage/storage-usage"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useProjectStorageQuery } from "@/hooks/storage/use-storage-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function StorageScreen({ navigation }: StackScreenProps<"Storage">): ReactElement {
  const { t } = useTranslation()
  const storageQuery = useProjectStorageQuery()
  const [checkCount, setCheckCount] = useState(0)

  return (
    <Screen>
      <ScreenHeader title={t("archive.storage.title")} onBack={() => navigation.goBack()} />
      <ScrollView contentContainerClassName="gap-6 p-4">
        <View className="gap-4">
          <ListSection>
            <ListRow
              icon={ShieldCheck}
              label={t("archive.storage.check")}
              sublabel={t("archive.storage.checkDescription")}
              hasChevron={false}
              onPress={() => setCheckCount(checkCount + 1)}
            />
          </ListSection>
          {checkCount > 0 && <StorageCheck key={checkCount} onCancel={() => setCheckCount(0)} />}
        </View>
        <QuarantineSection />
        <QueryBoundary query={storageQuery}>
          {(projects) => <StorageUsage projects={projects} />}
        </QueryBoundary>
      </ScrollView>
    </Screen>
  )
}
