import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner, type BannerProps } from "@/components/ui/banner"

const MAX_LISTED_PATH_COUNT = 50

export interface SkippedFilesBannerProps extends Pick<BannerProps, "tone" | "title" | "message"> {
  paths: string[]
}

export function SkippedFilesBanner({
  paths,
  message,
  ...bannerProps
}: SkippedFilesBannerProps): ReactElement {
  const { t } = useTranslation()
  const lines = paths.slice(0, MAX_LISTED_PATH_COUNT).map((path) => `•\u00a0${path}`)
  const count = paths.length - lines.length
  if (count > 0) lines.push(t("archive.moreFiles", { count }))
  return <Banner tone="warning" message={[message, ...lines].join("\n")} {...bannerProps} />
}
