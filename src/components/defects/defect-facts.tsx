import { useNavigation } from "@react-navigation/native"
import Building from "lucide-react-native/icons/building"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Hammer from "lucide-react-native/icons/hammer"
import MapPin from "lucide-react-native/icons/map-pin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ContactButtons } from "@/components/companies/contact-buttons"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import User from "lucide-react-native/icons/user"
import type { DefectDetails } from "@/domain/defects/defect-details"
import { useContactsQuery } from "@/hooks/companies/use-contacts-query"
import { useFormatters } from "@/hooks/use-formatters"

export interface DefectFactsProps {
  defect: DefectDetails
}

export function DefectFacts({ defect }: DefectFactsProps): ReactElement {
  const { projectId, companyId, companyName, tradeName, location, deadline } = defect
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useFormatters()
  const projectContacts = useContactsQuery(projectId).data ?? []
  const contacts = defect.contact
    ? [defect.contact]
    : projectContacts.filter((contact) => contact.companyId === companyId)

  return (
    <ListSection>
      {location !== null && (
        <ListRow icon={MapPin} label={location} sublabel={t("defects.fields.location")} />
      )}
      {deadline === null ? (
        <ListRow icon={CalendarClock} tone="muted" label={t("defects.noDeadline")} />
      ) : (
        <ListRow
          icon={CalendarClock}
          label={formatDate(deadline, "full")}
          sublabel={t("defects.fields.deadline")}
        />
      )}
      {tradeName !== null && (
        <ListRow icon={Hammer} label={tradeName} sublabel={t("defects.fields.trade")} />
      )}
      {companyId !== null && companyName !== null && (
        <ListRow
          icon={Building}
          label={companyName}
          sublabel={t("defects.fields.company")}
          onPress={() => navigation.navigate("CompanyDetail", { projectId, companyId })}
        />
      )}
      {contacts.map((contact) => (
        <ListRow
          key={contact.id}
          icon={User}
          label={contact.name}
          sublabel={contact.role ?? t("companies.contact.contact")}
          trailing={<ContactButtons contact={contact} />}
        />
      ))}
    </ListSection>
  )
}
