import type { LinkOpener } from "@/device/link-opener"

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = []
  systemSettingsOpenCount = 0
  isHandlerInstalled = true

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1
  }

  async openUrl(url: string): Promise<void> {
    if (!this.isHandlerInstalled) throw new Error(`No app handles "${url}"`)
    this.openedUrls.push(url)
  }
}
