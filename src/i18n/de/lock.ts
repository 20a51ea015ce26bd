import type { lock as english } from "@/i18n/en/lock"

export const lock: typeof english = {
  title: "Baufolio ist gesperrt",
  unlock: "Entsperren",
  failed: "Das hat nicht geklappt. Versuchen Sie es erneut oder verwenden Sie den Gerätecode.",
  noPasscodeTitle: "Ohne Sperre geöffnet",
  noPasscodeMessage:
    "Dieses Gerät hat keinen Code. Legen Sie in den Systemeinstellungen einen fest, um Ihre Projekte wieder zu schützen.",
  prompts: {
    unlock: "Baufolio entsperren",
    export: "Weitergabe von Daten bestätigen",
    changeSetting: "Änderung der Sperre bestätigen",
  },
  setting: {
    section: "Sicherheit",
    label: "Biometrische Sperre",
    description: "Beim Start, nach einer Minute im Hintergrund und vor dem Teilen",
    noPasscode: "Wirkt erst wieder, wenn dieses Gerät einen Code hat",
  },
}
