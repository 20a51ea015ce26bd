import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { QueryBoundary } from "@/components/query/query-boundary"
import {
  DefectNoticeForm,
  type DefectNoticeFormProps,
} from "@/components/reports/defect-notice-form"
import { Banner } from "@/components/ui/banner"
import { Sheet } from "@/components/ui/sheet"
import { useNoticeCountsQuery } from "@/hooks/reports/use-report-queries"
import { useSettings } from "@/hooks/use-settings"

export interface DefectNoticeSheetProps extends Omit<DefectNoticeFormProps, "counts" | "onShared"> {
  isOpen: boolean
  onClose: () => void
}

export function DefectNoticeSheet({
  isOpen,
  onClose,
  ...formProps
}: DefectNoticeSheetProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sender } = useSettings()

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("reports.notice.title")}>
      {!sender?.name && !sender?.companyName && (
        <Banner
          message={t("reports.notice.senderMissing")}
          action={{
            label: t("reports.notice.addSender"),
            onPress: () => navigation.navigate("SenderForm"),
          }}
        />
      )}
      <NoticeCountsLoader {...formProps} onShared={onClose} />
    </Sheet>
  )
}

/** Mounted inside the sheet, so that the query runs only while the sheet is open. */
function NoticeCountsLoader(props: Omit<DefectNoticeFormProps, "counts">): ReactElement {
  const countsQuery = useNoticeCountsQuery(props.projectId, props.filter, props.companyId)
  return (
    <QueryBoundary query={countsQuery}>
      {(counts) => <DefectNoticeForm {...props} counts={counts} />}
    </QueryBoundary>
  )
}
