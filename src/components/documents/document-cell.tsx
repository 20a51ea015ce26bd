import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { twMerge } from "tailwind-merge"

import { AttachmentThumbnail } from "@/components/attachments/attachment-thumbnail"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { AttachmentDetails } from "@/domain/documents/attachment-details"
import { useOpenOwnerRecord } from "@/hooks/documents/use-open-owner-record"
import { useFormatters } from "@/hooks/use-formatters"
import { describeAttachment, describeAttachmentOwner } from "@/i18n/describe-document"

export interface DocumentCellProps {
  attachment: AttachmentDetails
  isHighlighted: boolean
  onOpen: () => void
}

/** A thumbnail that opens the file, above the name of its record, which opens that record. */
export function DocumentCell({
  attachment,
  isHighlighted,
  onOpen,
}: DocumentCellProps): ReactElement {
  const { t } = useTranslation()
  const openOwnerRecord = useOpenOwnerRecord()
  const name = describeAttachment(attachment, t)
  const ownerName = describeAttachmentOwner(attachment, t, useFormatters())
  const isNameVisible = attachment.title !== null || ownerName === null

  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={ownerName === null ? name : `${name}, ${ownerName}`}
        aria-selected={isHighlighted}
        className="gap-2 active:opacity-70"
        onPress={onOpen}
      >
        <View style={{ aspectRatio: 1 }}>
          <AttachmentThumbnail attachment={attachment} className="size-full" />
          {isHighlighted && (
            <View className="absolute -inset-1.5 rounded-[20px] border-3 border-primary" />
          )}
        </View>
        {isNameVisible && (
          <Text
            variant="caption"
            numberOfLines={ownerName === null ? 2 : 1}
            className="font-medium"
          >
            {name}
          </Text>
        )}
      </Pressable>
      {ownerName === null ? (
        <View className="h-3" />
      ) : (
        <Pressable
          role="button"
          aria-label={ownerName}
          className={twMerge(
            "min-h-12 flex-row items-start active:opacity-70",
            !isNameVisible && "pt-2",
          )}
          onPress={() => openOwnerRecord(attachment)}
        >
          <Text variant="caption" tone="muted" numberOfLines={2} className="flex-1">
            {ownerName}
          </Text>
          <Icon icon={ChevronRight} size={16} tone="muted" />
        </Pressable>
      )}
    </View>
  )
}
