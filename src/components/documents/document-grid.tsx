import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"

import { DayHeading } from "@/components/diary/day-heading"
import { DocumentCell } from "@/components/documents/document-cell"
import { PagedList } from "@/components/query/paged-list"
import { createDocumentRowSource } from "@/database/repositories/document-repository"
import { isPhoto, type DocumentFilter } from "@/domain/attachments/photo"
import type { AttachmentDetails } from "@/domain/documents/attachment-details"
import type { GridLine } from "@/domain/documents/document-grid"
import { clampToRange } from "@/domain/geometry"

const MIN_COLUMN_WIDTH = 120
const MIN_COLUMN_COUNT = 2
const MAX_COLUMN_COUNT = 5
const ESTIMATED_BLOCK_HEIGHT = 200

export interface DocumentGridProps {
  filter: DocumentFilter
  /** The grid opens at this attachment and highlights it. */
  targetAttachmentId: string | undefined
  header?: ReactElement
  emptyState: ReactNode
}

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions()
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale))
  return clampToRange(fittingCount, MIN_COLUMN_COUNT, MAX_COLUMN_COUNT)
}

export function DocumentGrid({
  filter,
  targetAttachmentId,
  header,
  emptyState,
}: DocumentGridProps): ReactElement {
  const navigation = useNavigation()
  const columnCount = useColumnCount()

  function openViewer(attachment: AttachmentDetails): void {
    if (isPhoto(attachment)) {
      navigation.navigate("PhotoViewer", {
        documentFilter: filter,
        initialAttachmentId: attachment.id,
      })
    } else {
      navigation.navigate("DocumentViewer", { attachmentId: attachment.id, hasRecordActions: true })
    }
  }

  // Index keys let the list recycle a row's cells for other attachments.
  function renderLine(
    { date, isFirstOfDay, items }: GridLine<AttachmentDetails>,
    lineIndex: number,
  ): ReactElement {
    return (
      <View key={lineIndex} className="px-4 pt-1.5">
        {isFirstOfDay && <DayHeading date={date} className="pt-2 pb-3" />}
        <View className="flex-row gap-2">
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const attachment = items[columnIndex]
            if (attachment === undefined) return <View key={columnIndex} className="flex-1" />
            return (
              <DocumentCell
                key={columnIndex}
                attachment={attachment}
                isHighlighted={attachment.id === targetAttachmentId}
                onOpen={() => openViewer(attachment)}
              />
            )
          })}
        </View>
      </View>
    )
  }

  return (
    <PagedList
      rows={{
        queryKey: ["documentRows", filter, columnCount, targetAttachmentId],
        source: createDocumentRowSource(filter, columnCount, targetAttachmentId),
      }}
      estimatedRowHeight={ESTIMATED_BLOCK_HEIGHT}
      targetRecordId={targetAttachmentId}
      hasRowHighlight={false}
      header={header}
      emptyState={emptyState}
      renderRow={({ row: block }) => block.map(renderLine)}
    />
  )
}
