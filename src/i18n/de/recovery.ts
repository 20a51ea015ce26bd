import type { recovery as english } from "@/i18n/en/recovery"

export const recovery: typeof english = {
  failures: {
    damaged: {
      title: "Ihre Daten lassen sich nicht lesen",
      message:
        "Die Datenbank ist beschädigt. Es wurde nichts gelöscht. Um weiterzuarbeiten, beginnen Sie neu und stellen Sie eine Sicherung wieder her; die alten Dateien bleiben auf dem Gerät.",
    },
    newer_version: {
      title: "Aktualisieren Sie Baufolio",
      message:
        "Ihre Daten stammen aus einer neueren Version der App. Es wurde nichts gelöscht. Installieren Sie die neueste Version über diese.",
    },
    migration_failed: {
      title: "Das Update wurde nicht abgeschlossen",
      message:
        "Ihre Daten sind unverändert, es wurde nichts gelöscht. Geben Sie Speicher frei und versuchen Sie es erneut. Hilft das nicht, installieren Sie das nächste Update.",
    },
    other: {
      title: "Baufolio konnte nicht starten",
      message:
        "Es wurde nichts gelöscht. Geben Sie Speicher frei oder starten Sie das Gerät neu und versuchen Sie es erneut.",
    },
  },
  doNotUninstall: "Deinstallieren Sie die App nicht: Das löscht alle ihre Daten.",
  saveFiles: "Kopie der Dateien sichern",
  startOver: "Neu beginnen",
  startOverTitle: "Mit leerer App beginnen?",
  startOverMessage:
    "Die beschädigte Datenbank und alle Fotos werden beiseitegelegt, nicht gelöscht. Sie finden sie unter Einstellungen, Speicher. Wählen Sie danach „Importieren oder wiederherstellen“ und Ihre Sicherung.",
  startOverConfirm: "Beiseitelegen und neu beginnen",
  setAside: {
    title: "Beiseitegelegt",
    footer: "Datenbank und Fotos aus der Zeit vor dem Neubeginn.",
    delete: "Diese Dateien löschen",
    deleteTitle: "Beiseitegelegte Dateien löschen?",
    deleteMessage:
      "Sie können Fotos und Einträge enthalten, die in keiner Sicherung sind. Sichern Sie zuerst eine Kopie. Das Löschen lässt sich nicht rückgängig machen.",
  },
  screenError: {
    title: "Diese Ansicht lässt sich nicht anzeigen",
    message:
      "Es wurde nichts gelöscht. Passiert das wiederholt, sichern Sie alles in den Einstellungen.",
    openSettings: "Zu den Einstellungen",
  },
}
