import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { ContactRow } from "@/components/companies/contact-row"
import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { ListSection } from "@/components/ui/list-section"
import { Text } from "@/components/ui/text"
import type { CompanySummary } from "@/database/repositories/company-list-repository"
import { joinTexts } from "@/domain/join-texts"
import { useFormatters } from "@/hooks/use-formatters"

export interface CompanyCardProps {
  company: CompanySummary
  currency: string
  /** Shows the trade's name above the card. */
  isFirstOfTrade: boolean
  onPress: () => void
}

export function CompanyCard({
  company,
  currency,
  isFirstOfTrade,
  onPress,
}: CompanyCardProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { openCents, openDefectCount } = company
  const amountText =
    openCents !== 0 &&
    t(openCents > 0 ? "companies.openAmountBadge" : "companies.creditBadge", {
      amount: formatMoney(Math.abs(openCents), currency),
    })
  const defectsText =
    openDefectCount > 0 && t("companies.openDefectCount", { count: openDefectCount })

  return (
    <ListSection
      title={isFirstOfTrade ? (company.tradeName ?? t("companies.noTrade")) : undefined}
      className={isFirstOfTrade ? "px-4 pt-4 pb-2" : "px-4 pt-1 pb-2"}
    >
      <Pressable
        role="button"
        aria-label={company.name}
        aria-valuetext={joinTexts([amountText, defectsText], ", ")}
        className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
        onPress={onPress}
      >
        <View className="flex-1 gap-2">
          <Text variant="strong" numberOfLines={2}>
            {company.name}
          </Text>
          {(amountText || defectsText) && (
            <View className="flex-row flex-wrap gap-1.5">
              {amountText && <Badge label={amountText} />}
              {defectsText && <Badge label={defectsText} tone="warning" />}
            </View>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} tone="muted" />
      </Pressable>
      {company.contacts.map((contact) => (
        <ContactRow key={contact.id} contact={contact} onPress={onPress} />
      ))}
    </ListSection>
  )
}
