import type { ReactElement } from "react"

import { Text } from "@/components/ui/text"

/** The longest text that fits a screen 320 wide at the full headline size. */
const MAX_FULL_SIZE_LENGTH = 14

export interface HeadlineAmountProps {
  /** The formatted amount. */
  amount: string
}

export function HeadlineAmount({ amount }: HeadlineAmountProps): ReactElement {
  return (
    <Text
      variant="headline"
      isTabular
      adjustsFontSizeToFit
      numberOfLines={1}
      className={amount.length > MAX_FULL_SIZE_LENGTH ? "text-2xl" : undefined}
    >
      {amount}
    </Text>
  )
}
