import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { FormSection } from "@/components/form/form-section"
import { IconButton } from "@/components/ui/icon-button"

export interface RemovableSectionProps {
  title: string
  /** Without it, the section has no remove button. */
  onRemove: (() => void) | undefined
  children: ReactNode
}

export function RemovableSection({
  title,
  onRemove,
  children,
}: RemovableSectionProps): ReactElement {
  const { t } = useTranslation()
  const label = t("finances.form.remove", { name: title })
  return (
    <FormSection
      title={title}
      action={
        onRemove && <IconButton icon={X} label={label} className="-my-4" onPress={onRemove} />
      }
    >
      {children}
    </FormSection>
  )
}
