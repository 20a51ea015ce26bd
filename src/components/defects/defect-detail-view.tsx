import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { AttachmentStrip } from "@/components/attachments/attachment-strip"
import { DefectActionBar } from "@/components/defects/defect-action-bar"
import { DefectBadges } from "@/components/defects/defect-badges"
import { DefectFacts } from "@/components/defects/defect-facts"
import { DefectHistory } from "@/components/defects/defect-history"
import { DefectPinSection } from "@/components/defects/defect-pin-section"
import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { deleteDefect } from "@/database/repositories/defect-repository"
import type { DefectDetails } from "@/domain/defects/defect-details"

export interface DefectDetailViewProps {
  defect: DefectDetails
}

export function DefectDetailView({ defect }: DefectDetailViewProps): ReactElement {
  const { id: defectId, projectId, number } = defect
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Screen>
      <ScreenHeader
        title={t("defects.numberTitle", { number })}
        right={
          <>
            <IconButton
              icon={Pencil}
              label={t("defects.editTitle")}
              onPress={() => navigation.navigate("DefectForm", { projectId, defectId })}
            />
            <DeleteRecordButton
              projectId={projectId}
              label={t("defects.delete")}
              dialogTitle={t("defects.deleteTitle", { number })}
              dialogMessage={t("defects.deleteMessage")}
              deleteRecord={(transaction) => deleteDefect(transaction, defectId)}
            />
          </>
        }
        onBack={() => navigation.goBack()}
      />
      <ScrollView className="flex-1">
        <AttachmentStrip attachments={defect.photos} size="large" hasGutter className="pt-2" />
        <View className="gap-6 p-4">
          <View className="gap-2">
            <Text role="heading" variant="title" selectable>
              {defect.title}
            </Text>
            <View className="flex-row flex-wrap gap-2">
              <DefectBadges defect={defect} />
            </View>
            {defect.description !== null && (
              <Text selectable className="pt-1">
                {defect.description}
              </Text>
            )}
          </View>
          <DefectFacts defect={defect} />
          <DefectPinSection defect={defect} />
          <DefectHistory history={defect.history} />
        </View>
      </ScrollView>
      <DefectActionBar defect={defect} />
    </Screen>
  )
}
