import type { ReactElement } from "react"

import { ListRow, type ListRowProps } from "@/components/ui/list-row"
import { Sheet, type SheetProps } from "@/components/ui/sheet"

export interface SheetAction extends Pick<
  ListRowProps,
  "label" | "sublabel" | "icon" | "tone" | "disabled"
> {
  onPress: () => void
}

export interface ActionSheetProps extends Pick<SheetProps, "isOpen" | "onClose" | "title"> {
  actions: readonly SheetAction[]
}

/** A list of choices. Choosing one calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet className="gap-0 px-0" {...sheetProps}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          {...action}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose()
            action.onPress()
          }}
        />
      ))}
    </Sheet>
  )
}
