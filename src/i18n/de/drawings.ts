import type { drawings as english } from "@/i18n/en/drawings"

export const drawings: typeof english = {
  sectionTitle: "Pläne",
  add: "Plan hinzufügen",
  defaultTitle: "Plan {{number}}",
  emptyTitle: "Noch keine Pläne",
  emptyMessage:
    "Fügen Sie einen Grundriss als PDF, Bild oder Foto hinzu und markieren Sie Mängel darin.",
  missingImage: "Das Bild dieses Plans fehlt. Seine Markierungen bleiben erhalten.",
  choose: "Plan wählen",
  fullScreen: "Vollbild",
  zoomIn: "Vergrößern",
  zoomOut: "Verkleinern",
  zoomToFit: "Ganzen Plan anzeigen",
  tapHint: "Tippen für neuen Mangel",
  rename: "Plan umbenennen",
  delete: "Plan löschen",
  deleteMessage:
    "Die Markierungen in diesem Plan werden mitgelöscht. Die Mängel selbst bleiben erhalten.",
  pinCount_one: "{{count, number}} Markierung",
  pinCount_other: "{{count, number}} Markierungen",
  hiddenPinCount_one: "Filter blendet 1 Markierung aus",
  hiddenPinCount_other: "Filter blendet {{count, number}} Markierungen aus",
  pin: {
    label: "Markierung #{{number}}",
    title: "Markierung",
    place: "Im Plan markieren",
    placeHint: "Tippen oder ziehen",
    move: "Markierung verschieben",
    remove: "Markierung entfernen",
    removeTitle: "Diese Markierung löschen?",
    removeMessage: "Der Mangel bleibt erhalten, ohne Position in einem Plan.",
    save: "Position speichern",
    show: "Im Plan anzeigen",
    openDefect: "Mangel öffnen",
  },
  import: {
    files: "PDF- oder Bilddatei",
    fileHint: "Bis 50 MB und 50 Seiten",
    gallery: "Bild aus der Galerie",
    camera: "Plan fotografieren",
    selectPagesTitle: "Seiten wählen",
    selectPagesHint: "Jede gewählte Seite wird zu einem Plan.",
    page: "Seite {{pageNumber}}",
    unreadablePage: "Leer oder nicht lesbar",
    selectAll: "Alle wählen",
    selectNone: "Keine wählen",
    addPages_zero: "Seiten hinzufügen",
    addPages_one: "{{count, number}} Seite hinzufügen",
    addPages_other: "{{count, number}} Seiten hinzufügen",
    progressTitle: "Plan wird hinzugefügt",
    reading: "Datei wird gelesen …",
    progress: "Seite {{current}} von {{total}} wird vorbereitet …",
    added_one: "Plan hinzugefügt",
    added_other: "{{count, number}} Pläne hinzugefügt",
    failedTitle: "Kein Plan hinzugefügt",
  },
  failures: {
    too_large:
      "Die Datei ist größer als 50 MB. Bitten Sie um eine kleinere Datei oder um eine Datei pro Blatt.",
    too_many_pages:
      "Das PDF hat mehr als 50 Seiten. Bitten Sie um eine Datei nur mit den benötigten Blättern.",
    empty_file:
      "Die Datei ist leer. Laden Sie sie erneut auf dieses Gerät und versuchen Sie es noch einmal.",
    incomplete_copy:
      "Die Datei ließ sich nicht vollständig lesen. Laden Sie sie auf dieses Gerät und versuchen Sie es noch einmal.",
    unreadable_image:
      "Diese Datei ist weder ein PDF noch ein lesbares Bild. Wählen Sie eine andere Datei.",
    encrypted: "Das PDF ist mit einem Passwort geschützt. Bitten Sie um eine Kopie ohne Passwort.",
    damaged: "Das PDF ist beschädigt und lässt sich nicht lesen. Bitten Sie um eine neue Kopie.",
    blank:
      "Seite {{pageNumber}} ist leer oder lässt sich nicht darstellen. Lassen Sie sie weg oder fügen Sie sie als Bild hinzu.",
    timeout:
      "Die Darstellung des PDFs hat zu lange gedauert. Fügen Sie den Plan stattdessen als Bild hinzu.",
    unavailable:
      "PDF-Pläne lassen sich gerade nicht lesen. Versuchen Sie es erneut oder fügen Sie den Plan als Bild hinzu.",
    write_failed:
      "Der Plan ließ sich nicht speichern. Geben Sie Speicher frei und versuchen Sie es erneut.",
  },
}
