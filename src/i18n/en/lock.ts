export const lock = {
  title: "Baufolio is locked",
  unlock: "Unlock",
  failed: "That did not work. Try again, or use your device passcode.",
  noPasscodeTitle: "Opened without the lock",
  noPasscodeMessage:
    "This phone has no passcode. Set one in the system settings to protect your projects again.",
  prompts: {
    unlock: "Unlock Baufolio",
    export: "Confirm to share data",
    changeSetting: "Confirm to change the lock",
  },
  setting: {
    section: "Security",
    label: "Biometric lock",
    description: "At launch, after a minute away and before sharing",
    noPasscode: "Has no effect until this phone has a passcode",
  },
}
