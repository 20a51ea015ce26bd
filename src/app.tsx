import "@/global.css"

import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { useEffect, useState, type ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { LockGate } from "@/components/lock/lock-gate"
import { DataProvider } from "@/components/providers/data-provider"
import { LocaleProvider } from "@/components/providers/locale-provider"
import { StartupErrorView } from "@/components/recovery/startup-error-view"
import { FONT_SOURCES } from "@/components/ui/fonts"
import type { DeviceAdapters } from "@/device/device-adapters"
import { RestartContext } from "@/hooks/recovery/use-restart"
import { useStartup } from "@/hooks/use-startup"
import { AppNavigation } from "@/navigation/app-navigation"

void SplashScreen.preventAutoHideAsync()

export interface AppProps {
  adapters: DeviceAdapters
}

export function App({ adapters }: AppProps): ReactElement {
  const [retryCount, setRetryCount] = useState(0)
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <AppContent
            key={retryCount}
            adapters={adapters}
            onRetry={() => setRetryCount(retryCount + 1)}
          />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function AppContent({
  adapters,
  onRetry,
}: AppProps & { onRetry: () => void }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const startup = useStartup(adapters)
  const isReady = startup.status !== "starting" && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  if (startup.status === "failed") {
    return (
      <LocaleProvider localization={adapters.localization} selectedLanguage={null}>
        <StartupErrorView adapters={adapters} error={startup.error} onRetry={onRetry} />
      </LocaleProvider>
    )
  }
  return (
    <RestartContext value={onRetry}>
      <DataProvider startup={startup.result}>
        <LockGate>
          <AppNavigation
            interruptedDraft={startup.result.interruptedDraft}
            interruptedTarget={startup.result.settings.pendingPhotoTarget}
            photoFailures={startup.result.photoFailures}
          />
        </LockGate>
      </DataProvider>
    </RestartContext>
  )
}
