import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/app"
import { createExpoAdapters } from "@/device/expo/create-expo-adapters"

const adapters = createExpoAdapters()

registerRootComponent(() => createElement(App, { adapters }))
