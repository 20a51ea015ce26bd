import type { archive as english } from "@/i18n/en/archive"

export const archive: typeof english = {
  section: "Daten",
  sectionFooter:
    "Ihre Projekte liegen nur auf diesem Gerät. Bewahren Sie eine Sicherung an einem anderen Ort auf. Archive sind nicht verschlüsselt.",
  preparing: "Wird vorbereitet …",
  moreFiles_one: "und {{count, number}} weitere Datei",
  moreFiles_other: "und {{count, number}} weitere Dateien",
  export: {
    title: "Projekt exportieren",
    description: "Eine ZIP-Datei mit Daten, Anhängen und PDF-Bericht",
    chooseProject: "Projekt wählen",
    running: "Dateien werden gepackt …",
    created:
      "Das Archiv ist fertig. Es verlässt dieses Gerät erst, wenn Sie es teilen oder speichern.",
    saveToDirectory: "In Ordner speichern",
    savedToDirectory: "Im gewählten Ordner gespeichert.",
    deliveryFailed:
      "Das hat nicht geklappt. Wählen Sie einen anderen Ort oder geben Sie Speicher frei.",
    skippedTitle_one: "{{count, number}} Datei wurde ausgelassen",
    skippedTitle_other: "{{count, number}} Dateien wurden ausgelassen",
    skippedMessage: "Alle Einträge sind im Archiv. Fehlend oder beschädigt:",
    failed: "Export fehlgeschlagen – Speicher freigeben und erneut versuchen",
    tooLarge: "Ein Projekt hat mehr als 100 MB an Einträgen. Mehr passt nicht in ein Archiv.",
    databaseDamaged:
      "Einige Einträge sind nicht lesbar. Wählen Sie „Dateien prüfen“ unter Einstellungen, Speicher.",
    withoutReport: "Ohne PDF-Bericht exportieren",
  },
  backup: {
    title: "Alles sichern",
    lastCreated: "Zuletzt erstellt: {{time}}",
    neverCreated: "Noch keine Sicherung erstellt",
    prompt: "Ihre Änderungen sind seit zwei Wochen nicht gesichert.",
    advice:
      "Wählen Sie „Dateien prüfen“ unter Einstellungen, Speicher, bevor Sie eine ältere Sicherung löschen.",
    promptAction: "Jetzt sichern",
  },
  import: {
    title: "Importieren oder wiederherstellen",
    description: "Aus einem Projektexport oder einer Sicherung",
    running: "Wird importiert …",
    projectCreated: "Projektexport vom {{time}}",
    backupCreated: "Sicherung vom {{time}}",
    backupSettings:
      "Sprache, Währung und Absender werden übernommen, sofern Sie sie hier nicht festgelegt haben. Sperre und Erinnerungen schalten Sie in den Einstellungen wieder ein.",
    noRecords: "Keine Einträge",
    selectAll: "Alle auswählen",
    selectNone: "Auswahl aufheben",
    localCopy: {
      newer: "Der Stand auf diesem Gerät ist neuer ({{time}}).",
      equal: "Dieses Gerät hat denselben Stand.",
      older: "Der Stand auf diesem Gerät ist älter ({{time}}).",
    },
    conflictTitle_one: "Dieses Projekt ist schon auf dem Gerät",
    conflictTitle_other: "{{count, number}} Projekte sind schon auf dem Gerät",
    conflictMessage:
      "„Beide behalten“ legt eine Kopie an. „Ersetzen“ löscht den Stand auf diesem Gerät samt Entwürfen.",
    conflictMessageNewer:
      "„Beide behalten“ legt eine Kopie an. „Ersetzen“ löscht den Stand auf diesem Gerät samt den neueren Änderungen und Entwürfen.",
    confirm: "Importieren",
    keepBoth: "Beide behalten",
    replace: "Ersetzen",
    replaceTitle: "Stand dieses Geräts löschen?",
    replaceMessage:
      "Alle Einträge, Fotos, Entwürfe und Änderungen, die nicht im Archiv sind, gehen endgültig verloren in: {{names}}",
    skippedTitle_one: "{{count, number}} Datei fehlt oder ist beschädigt",
    skippedTitle_other: "{{count, number}} Dateien fehlen oder sind beschädigt",
    skippedMessage: "Alles andere lässt sich importieren. Ein Platzhalter erscheint für:",
    skippedMessageReplace:
      "Beim Ersetzen werden auch die Dateien auf diesem Gerät gelöscht. Nicht wiederherstellbar:",
    importRest: "Rest importieren",
    replaceAnyway: "Trotzdem ersetzen",
    done_one: "{{count, number}} Projekt importiert",
    done_other: "{{count, number}} Projekte importiert",
    failedTitle: "Es wurde nichts importiert",
    chooseAgain: "Datei wählen",
    refusedProject:
      "Betroffen ist der Ordner „{{directory}}“ der Sicherung. Um ein anderes Projekt wiederherzustellen, entpacken Sie die Sicherung am Computer, packen dessen Ordner als ZIP und importieren ihn.",
    failures: {
      not_zip: "Das ist keine ZIP-Datei. Wählen Sie die von Baufolio exportierte Datei.",
      truncated: "Diese Datei ist unvollständig. Kopieren oder laden Sie sie erneut.",
      damaged_directory: "Diese ZIP-Datei ist beschädigt. Versuchen Sie eine andere Kopie.",
      unsupported_entry:
        "Diese ZIP-Datei hat ein Passwort oder eine unübliche Komprimierung. Entpacken Sie sie und packen Sie sie mit den Standardeinstellungen neu.",
      damaged_json:
        "Die Projektdaten in diesem Archiv sind beschädigt oder fehlen. Versuchen Sie eine andere Kopie.",
      size_exceeded:
        "Eine Datei im Archiv ist entpackt größer als angegeben. Versuchen Sie eine andere Kopie.",
      not_archive: "Diese ZIP-Datei enthält weder ein Projekt noch eine Sicherung von Baufolio.",
      unsafe_path: "Dieses Archiv verweist auf eine Datei außerhalb des Archivs und ist unsicher.",
      newer_version:
        "Dieses Archiv stammt aus einer neueren Version von Baufolio. Aktualisieren Sie zuerst die App.",
      invalid_rows: "Dieses Archiv enthält Einträge mit ungültigen Werten. Exportieren Sie es neu.",
      dangling_rows:
        "Einträge in diesem Archiv verweisen auf andere, die fehlen. Exportieren Sie es neu.",
      json_too_large:
        "Ein Projekt in diesem Archiv überschreitet die Grenze von 100 MB an Einträgen.",
      insufficient_storage:
        "Der freie Speicher reicht nicht. Geben Sie die doppelte Größe des Archivs frei und versuchen Sie es erneut.",
      io_error:
        "Das Archiv ließ sich nicht lesen oder speichern. Geben Sie Speicher frei und versuchen Sie es erneut.",
    },
  },
  storage: {
    title: "Speicher",
    description: "Platz je Projekt und Prüfung Ihrer Dateien",
    usage: "Fotos und Dateien",
    total: "Alle Projekte",
    check: "Dateien prüfen",
    checkDescription: "Prüft jedes Foto, jede Datei und die Datenbank",
    checking: "Wird geprüft …",
    checkFailed:
      "Die Prüfung ist fehlgeschlagen. Starten Sie die App neu und versuchen Sie es erneut.",
    intactTitle: "Keine Probleme gefunden",
    intactMessage_one: "Die Datenbank und {{count, number}} Datei sind unversehrt.",
    intactMessage_other: "Die Datenbank und {{count, number}} Dateien sind unversehrt.",
    faultsTitle_one: "{{count, number}} Datei ist fehlerhaft",
    faultsTitle_other: "{{count, number}} Dateien sind fehlerhaft",
    faultsMessage:
      "Die Einträge lassen sich weiter öffnen. Hängen Sie die Dateien neu an oder stellen Sie eine Sicherung wieder her.",
    databaseDamagedTitle: "Die Datenbank ist beschädigt",
    databaseDamagedMessage:
      "Exportieren Sie jedes Projekt, das sich noch öffnen lässt. Beginnen Sie dann neu und importieren Sie die Projekte oder eine Sicherung.",
    faults: {
      missing: "Datei fehlt",
      damaged: "Datei beschädigt",
      thumbnail: "Vorschau beschädigt",
    },
    owners: {
      invoice: "Rechnung",
      cost: "Kosten",
      defect: "Mangel",
      diary: "Bautagebuch",
      drawing: "Plan",
      project: "Dokument",
    },
  },
}
