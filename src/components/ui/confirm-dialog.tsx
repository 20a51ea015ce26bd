import { Content, Description, Root, Title } from "@rn-primitives/alert-dialog"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { Button, type ButtonAction } from "@/components/ui/button"
import { Input } from "@/components/ui/input"
import { Overlay } from "@/components/ui/overlay"
import { Text } from "@/components/ui/text"
import { isSameName } from "@/domain/search-text"

export interface ConfirmDialogProps {
  isOpen: boolean
  /** Called for Cancel and Back, but not after `onConfirm`. */
  onClose: () => void
  title: string
  message: string
  confirmLabel: string
  onConfirm: () => void
  /** A third choice, between Confirm and Cancel. */
  secondaryAction?: ButtonAction
  isDestructive?: boolean
  isLoading?: boolean
  /** Text that the user has to type before Confirm is enabled. */
  confirmationText?: string
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  if (!props.isOpen) return null

  return (
    <Overlay onDismiss={props.isLoading ? undefined : props.onClose}>
      <View className="absolute inset-0 bg-backdrop" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center px-5 py-14"
        >
          <Root open onOpenChange={props.onClose}>
            <Content className="w-full max-w-sm gap-5 self-center rounded-3xl border border-border bg-card p-5 outline-0">
              <ConfirmDialogBody {...props} />
            </Content>
          </Root>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

function ConfirmDialogBody({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  secondaryAction,
  isDestructive = false,
  isLoading = false,
  confirmationText,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation()
  const [typedText, setTypedText] = useState("")
  const canConfirm = confirmationText === undefined || isSameName(typedText, confirmationText)

  return (
    <>
      <View className="gap-2">
        <Title asChild>
          <Text variant="title" role="heading">
            {title}
          </Text>
        </Title>
        <Description asChild>
          <Text tone="muted">{message}</Text>
        </Description>
      </View>
      {confirmationText !== undefined && (
        <View className="gap-2">
          <Text variant="label">{t("ui.typeToConfirm", { text: confirmationText })}</Text>
          <Input
            label={t("ui.confirmation")}
            autoCapitalize="none"
            autoCorrect={false}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
      )}
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "destructive" : "primary"}
          disabled={!canConfirm}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        {secondaryAction && (
          <Button variant="secondary" disabled={isLoading} {...secondaryAction} />
        )}
        <Button
          label={t("common.cancel")}
          variant={secondaryAction ? "ghost" : "secondary"}
          disabled={isLoading}
          onPress={onClose}
        />
      </View>
    </>
  )
}
