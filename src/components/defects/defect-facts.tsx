import { useNavigation } from "@react-navigation/native"
import Truck from "lucide-react-native/icons/truck"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Hammer from "lucide-react-native/icons/hammer"
import MapPin from "lucide-react-native/icons/map-pin"
import User from "lucide-react-native/icons/user"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ContactButtons } from "@/components/companies/contact-buttons"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import type { DefectDetails } from "@/domain/defects/defect-details"
import { useFormatters } from "@/hooks/use-formatters"

export interface DefectFactsProps {
  defect: DefectDetails
}

export function DefectFacts({ defect }: DefectFactsProps): ReactElement {
  const { projectId, companyId, companyName, tradeName, location, deadline } = defect
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useFormatters()
  const contacts = defect.contact ? [defect.contact] : defect.companyContacts

  return (
    <ListSection>
      {location !== null && (
        <ListRow icon={MapPin} label={t("defects.fields.location")} value={location} />
      )}
      <ListRow
        icon={CalendarClock}
        label={t("defects.fields.deadline")}
        value={deadline === null ? t("defects.noDeadline") : formatDate(deadline)}
      />
      {tradeName !== null && <ListRow icon={Hammer} label={t("trades.trade")} value={tradeName} />}
      {companyId !== null && companyName !== null && (
        <ListRow
          icon={Truck}
          label={t("companies.company")}
          value={companyName}
          onPress={() => navigation.navigate("CompanyDetail", { projectId, companyId })}
        />
      )}
      {contacts.map((contact) => (
        <ListRow
          key={contact.id}
          icon={User}
          label={contact.name}
          maxLabelLineCount={2}
          sublabel={contact.role ?? t("companies.contact.contact")}
          trailing={<ContactButtons contact={contact} />}
        />
      ))}
    </ListSection>
  )
}
