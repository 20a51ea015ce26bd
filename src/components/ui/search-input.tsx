import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { twMerge } from "tailwind-merge"

import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Input, type InputProps } from "@/components/ui/input"

export interface SearchInputProps extends InputProps {
  value: string
  onChangeText: (text: string) => void
}

export function SearchInput({ className, ...props }: SearchInputProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      className={twMerge("border-transparent bg-muted pl-3.5", className)}
      inputClassName="px-2.5"
      leading={<Icon icon={Search} tone="muted" />}
      trailing={
        props.value !== "" && (
          <IconButton icon={X} label={t("ui.clearSearch")} onPress={() => props.onChangeText("")} />
        )
      }
      {...props}
    />
  )
}
