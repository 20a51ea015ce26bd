import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ImportFlow } from "@/components/archive/import-flow"
import { Button } from "@/components/ui/button"

export function ImportButton(): ReactElement {
  const { t } = useTranslation()
  return (
    <ImportFlow>
      {(pickArchive) => (
        <Button variant="ghost" label={t("archive.import.title")} onPress={pickArchive} />
      )}
    </ImportFlow>
  )
}
