import X from "lucide-react-native/icons/x"
import { useState, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { AttachmentTile } from "@/components/attachments/attachment-tile"
import { formatTileLabel } from "@/components/attachments/tile-label"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Icon } from "@/components/ui/icon"
import { PressableScale } from "@/components/ui/pressable-scale"
import type { Attachment } from "@/domain/entities/attachment"
import { useOpenAttachment } from "@/hooks/attachments/use-open-attachment"

export interface RemovableAttachmentListProps {
  attachments: Attachment[]
  /** Appends a tile with a spinner. */
  isAdding: boolean
  /** Called after the user has confirmed. */
  onRemove: (attachmentId: string) => void
  /** Follows the last tile in the same wrapping row. */
  children: ReactNode
}

export function RemovableAttachmentList({
  attachments,
  isAdding,
  onRemove,
  children,
}: RemovableAttachmentListProps): ReactElement {
  const { t } = useTranslation()
  const openAttachment = useOpenAttachment(attachments)
  const [removal, setRemoval] = useState<{ attachmentId: string; label: string } | null>(null)

  return (
    <View className="flex-row flex-wrap gap-2">
      {attachments.map((attachment, index) => {
        const label = formatTileLabel(attachment, index, t)
        return (
          <View key={attachment.id}>
            <AttachmentTile
              attachment={attachment}
              label={label}
              onPress={() => openAttachment(attachment)}
            />
            <PressableScale
              aria-label={t("attachments.removeNamed", { name: label })}
              className="absolute top-0 right-0 size-12 items-end p-1.5"
              onPress={() => setRemoval({ attachmentId: attachment.id, label })}
            >
              <View className="size-6 items-center justify-center rounded-full bg-primary">
                <Icon icon={X} size={14} tone="inverted" />
              </View>
            </PressableScale>
          </View>
        )
      })}
      {isAdding && (
        <View className="size-24 items-center justify-center rounded-xl bg-muted">
          <ActivityIndicator
            aria-label={t("attachments.adding")}
            colorClassName="accent-foreground"
          />
        </View>
      )}
      {children}
      {removal && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t("attachments.removeTitle", { name: removal.label })}
          message={t("attachments.removeMessage")}
          confirmLabel={t("attachments.remove")}
          onConfirm={() => {
            setRemoval(null)
            onRemove(removal.attachmentId)
          }}
          onClose={() => setRemoval(null)}
        />
      )}
    </View>
  )
}
