import { useNavigation } from "@react-navigation/native"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { Component, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { StatusView } from "@/components/ui/status-view"

export interface ScreenErrorBoundaryProps {
  children: ReactNode
}

interface ScreenErrorBoundaryState {
  hasError: boolean
}

/** Replaces a screen that throws while rendering, so that the rest of the app stays usable. */
export class ScreenErrorBoundary extends Component<
  ScreenErrorBoundaryProps,
  ScreenErrorBoundaryState
> {
  override state = { hasError: false }

  static getDerivedStateFromError(): ScreenErrorBoundaryState {
    return { hasError: true }
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return <ScreenErrorView onRetry={() => this.setState({ hasError: false })} />
  }
}

function ScreenErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <StatusView
      icon={TriangleAlert}
      tone="warning"
      title={t("recovery.screenError.title")}
      message={t("recovery.screenError.message")}
      action={{ label: t("ui.retry"), onPress: onRetry }}
    >
      {navigation.canGoBack() && (
        <Button variant="secondary" label={t("ui.back")} onPress={() => navigation.goBack()} />
      )}
      <Button
        variant="ghost"
        label={t("recovery.screenError.openSettings")}
        onPress={() => navigation.navigate("Home", { screen: "Settings" }, { pop: true })}
      />
    </StatusView>
  )
}
