import type { ScreenPrivacy } from "@/device/screen-privacy"

export class FakeScreenPrivacy implements ScreenPrivacy {
  isProtectionEnabled = false

  async setProtectionEnabled(isEnabled: boolean): Promise<void> {
    this.isProtectionEnabled = isEnabled
  }
}
