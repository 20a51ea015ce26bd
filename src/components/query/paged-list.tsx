import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { hashKey } from "@tanstack/react-query"
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { QueryBoundary } from "@/components/query/query-boundary"
import { ErrorState } from "@/components/ui/error-state"
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-button"
import { LoadingState } from "@/components/ui/loading-state"
import { RowHighlight } from "@/components/ui/row-highlight"
import {
  PAGE_ROW_COUNT,
  useListExtentQuery,
  usePagedRow,
  type ListExtent,
  type PagedRows,
} from "@/hooks/use-paged-rows"

const CONTENT_STYLE = { paddingBottom: FLOATING_BUTTON_CLEARANCE }

/**
 * A list that opens at a row starts this many rows before it, and prepends the others as the user
 * scrolls up. FlashList estimates the height of each unmeasured row, so thousands of them before the
 * target would move it off the screen whenever that estimate changes.
 */
const MAX_LEADING_ROW_COUNT = 15

export interface PagedRowInfo<Row> {
  row: Row
  /** Undefined for the first row. Compare it with `row` to draw a group heading. */
  previousRow: Row | undefined
  isTarget: boolean
}

export interface PagedListProps<Row> {
  rows: PagedRows<Row>
  /** Row components are recycled, so they must not keep state of their own. */
  renderRow: (info: PagedRowInfo<Row>) => ReactNode
  /** The height that a row has until its page is loaded. */
  estimatedRowHeight: number
  /** The list opens at this record's row and highlights it. */
  targetRecordId?: string
  /** False when a row holds several records and highlights the target itself. */
  hasRowHighlight?: boolean
  header?: ReactElement
  emptyState: ReactNode
}

/** A virtualized list that reads only the pages on screen, so its cost does not grow with its rows. */
export function PagedList<Row>(props: PagedListProps<Row>): ReactElement {
  const { rows, targetRecordId, header, emptyState } = props
  const extentQuery = useListExtentQuery(rows, targetRecordId)

  return (
    <QueryBoundary query={extentQuery}>
      {(extent) =>
        extent.rowCount === 0 ? (
          <ScrollView contentContainerStyle={{ flexGrow: 1, ...CONTENT_STYLE }}>
            {header}
            {emptyState}
          </ScrollView>
        ) : (
          <VirtualizedRows key={hashKey(rows.queryKey)} {...props} {...extent} />
        )
      }
    </QueryBoundary>
  )
}

function VirtualizedRows<Row>({
  rowCount,
  targetIndex,
  header,
  ...rowProps
}: PagedListProps<Row> & ListExtent): ReactElement {
  const [initialIndex] = useState(targetIndex ?? 0)
  const leadingRowCount = Math.min(initialIndex, MAX_LEADING_ROW_COUNT)
  const [skippedRowCount, setSkippedRowCount] = useState(initialIndex - leadingRowCount)
  const firstIndex = Math.min(skippedRowCount, rowCount - 1)
  const nextFirstIndex = Math.max(firstIndex - PAGE_ROW_COUNT, 0)
  const rowIndexes = useMemo(
    () => Array.from({ length: rowCount - firstIndex }, (_, index) => firstIndex + index),
    [rowCount, firstIndex],
  )
  // FlashList measures the rows around the initial one, and would lose it if they grew afterwards.
  const initialRow = usePagedRow(rowProps.rows, initialIndex)
  const leadingRow = usePagedRow(rowProps.rows, initialIndex - leadingRowCount)
  // Loads the rows that are prepended next, for the same reason.
  usePagedRow(rowProps.rows, nextFirstIndex)
  const listRef = useRef<FlashListRef<number>>(null)
  const [isInitialScrollDone, setIsInitialScrollDone] = useState(false)
  if (leadingRow.query.isPending) return <LoadingState />
  // Scrolling to the first row would only hide the header.
  const scrollIndex = leadingRowCount === 0 ? null : leadingRowCount

  /** `initialScrollIndex` uses estimated heights, whereas `scrollToIndex` measures the rows. */
  async function correctInitialScroll(): Promise<void> {
    if (scrollIndex === null) return
    await listRef.current?.scrollToIndex({ index: scrollIndex, animated: false })
    setIsInitialScrollDone(true)
  }

  return (
    <QueryBoundary query={initialRow.query}>
      {() => (
        <FlashList
          ref={listRef}
          data={rowIndexes}
          keyExtractor={String}
          initialScrollIndex={scrollIndex}
          ListHeaderComponent={header}
          contentContainerStyle={CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
          onLoad={correctInitialScroll}
          // Prepending rows any earlier would make `scrollIndex` refer to another row.
          onStartReached={
            isInitialScrollDone ? () => setSkippedRowCount(nextFirstIndex) : undefined
          }
          onStartReachedThreshold={0.5}
          renderItem={({ item: rowIndex }) => (
            <PagedRow {...rowProps} rowIndex={rowIndex} isTarget={rowIndex === targetIndex} />
          )}
        />
      )}
    </QueryBoundary>
  )
}

function PagedRow<Row>({
  rows,
  renderRow,
  estimatedRowHeight,
  hasRowHighlight = true,
  rowIndex,
  isTarget,
}: PagedListProps<Row> & { rowIndex: number; isTarget: boolean }): ReactElement {
  const { query, row, previousRow } = usePagedRow(rows, rowIndex)
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />
  if (row === undefined) return <View style={{ height: estimatedRowHeight }} />

  return (
    <View testID={isTarget ? "target-row" : undefined}>
      {renderRow({ row, previousRow, isTarget })}
      {isTarget && hasRowHighlight && <RowHighlight />}
    </View>
  )
}
