import { useNavigation } from "@react-navigation/native"
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Capsule } from "@/components/ui/capsule"
import type { AttachmentDetails } from "@/domain/documents/attachment-details"
import { useOpenOwnerRecord } from "@/hooks/documents/use-open-owner-record"
import { useFormatters } from "@/hooks/use-formatters"
import { describeAttachmentOwner } from "@/i18n/describe-document"

export interface OwnerRecordLinkProps {
  attachment: AttachmentDetails
}

export function OwnerRecordLink({ attachment }: OwnerRecordLinkProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openOwnerRecord = useOpenOwnerRecord()
  const ownerName = describeAttachmentOwner(attachment, t, useFormatters())
  if (ownerName === null) return null

  // The viewer closes first, because its file can be deleted from the record's screen.
  function handlePress(): void {
    navigation.goBack()
    openOwnerRecord(attachment)
  }

  return (
    <Capsule
      label={ownerName}
      trailingIcon={ArrowUpRight}
      className="my-1 max-w-full"
      onPress={handlePress}
    />
  )
}
