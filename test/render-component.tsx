import { render } from "@testing-library/react-native"
import type { ReactElement, ReactNode } from "react"

import { LocaleProvider } from "@/components/providers/locale-provider"
import { UiProvider } from "@/components/ui/ui-provider"
import { FakeLocalization } from "@test/fakes/fake-localization"

function ComponentProviders({ children }: { children: ReactNode }) {
  return (
    <LocaleProvider localization={new FakeLocalization()} selectedLanguage="en">
      <UiProvider>{children}</UiProvider>
    </LocaleProvider>
  )
}

/** Renders a component that needs translations and overlays, but no database or navigation. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: ComponentProviders })
}
