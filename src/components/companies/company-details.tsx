import { useNavigation } from "@react-navigation/native"
import FileText from "lucide-react-native/icons/file-text"
import MapPin from "lucide-react-native/icons/map-pin"
import Plus from "lucide-react-native/icons/plus"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import StickyNote from "lucide-react-native/icons/sticky-note"
import Construction from "lucide-react-native/icons/construction"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { ContactRow } from "@/components/companies/contact-row"
import { DefectNoticeSheet } from "@/components/reports/defect-notice-sheet"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { Text } from "@/components/ui/text"
import type { CompanySummary } from "@/database/repositories/company-list-repository"
import { useOpenProjectTab } from "@/hooks/projects/use-open-project-tab"
import { useFormatters } from "@/hooks/use-formatters"

export interface CompanyDetailsProps {
  company: CompanySummary
  currency: string
}

export function CompanyDetails({ company, currency }: CompanyDetailsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openProjectTab = useOpenProjectTab()
  const { formatMoney, formatNumber } = useFormatters()
  const [isNoticeSheetOpen, setIsNoticeSheetOpen] = useState(false)
  const { id: companyId, projectId, address, note } = company

  function showOpenInvoices(): void {
    openProjectTab(projectId, { tab: "finances", financeFilter: { state: "open", companyId } })
  }

  function showOpenDefects(): void {
    openProjectTab(projectId, { tab: "defects", defectFilter: { status: "unresolved", companyId } })
  }

  function openContactForm(contactId?: string): void {
    navigation.navigate("ContactForm", { projectId, companyId, contactId })
  }

  return (
    <ScrollView contentContainerClassName="gap-6 p-4">
      <View className="gap-1">
        <Text role="heading" variant="title">
          {company.name}
        </Text>
        <Text tone="muted">{company.tradeName ?? t("companies.noTrade")}</Text>
      </View>
      <ListSection>
        <ListRow
          icon={ReceiptText}
          label={t("companies.openAmount")}
          value={formatMoney(company.openCents, currency)}
          onPress={showOpenInvoices}
        />
        <ListRow
          icon={Construction}
          label={t("companies.openDefects")}
          value={formatNumber(company.openDefectCount)}
          onPress={showOpenDefects}
        />
        {company.openDefectCount > 0 && (
          <ListRow
            icon={FileText}
            label={t("reports.notice.create")}
            onPress={() => setIsNoticeSheetOpen(true)}
          />
        )}
      </ListSection>
      <ListSection title={t("companies.contact.contacts")}>
        {company.contacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            isDetailed
            onPress={() => openContactForm(contact.id)}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="default"
          label={t("companies.contact.add")}
          hasChevron={false}
          onPress={() => openContactForm()}
        />
      </ListSection>
      {(address !== null || note !== null) && (
        <ListSection title={t("companies.details")}>
          {address !== null && (
            <ListRow icon={MapPin} label={address} sublabel={t("companies.address")} />
          )}
          {note !== null && (
            <ListRow icon={StickyNote} label={note} sublabel={t("companies.note")} />
          )}
        </ListSection>
      )}
      <DefectNoticeSheet
        isOpen={isNoticeSheetOpen}
        projectId={projectId}
        companyId={companyId}
        onClose={() => setIsNoticeSheetOpen(false)}
      />
    </ScrollView>
  )
}
