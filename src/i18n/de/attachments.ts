import type { attachments as english } from "@/i18n/en/attachments"

export const attachments: typeof english = {
  file: "Datei",
  photoNumber: "Foto {{number}}",
  fileNumber: "Datei {{number}}",
  adding: "Wird hinzugefügt …",
  remove: "Entfernen",
  removeNamed: "{{name}} entfernen",
  removeTitle: "„{{name}}“ entfernen?",
  removeMessage: "Die Kopie in Baufolio wird samt Zeichnung gelöscht.",
  missingFile: "Datei fehlt oder ist beschädigt",
  missingFileMessage: "Der Eintrag bleibt erhalten. Eine Sicherung kann die Datei noch enthalten.",
  notAdded_one: "Nicht hinzugefügt",
  notAdded_other: "{{count, number}} Fotos nicht hinzugefügt",
  sources: { camera: "Foto machen", gallery: "Fotos wählen", files: "Datei wählen" },
  unsaved: {
    title_one: "{{count, number}} Foto nicht gespeichert",
    title_other: "{{count, number}} Fotos nicht gespeichert",
    retryMessage:
      "Das Speichern wurde unterbrochen oder der Speicher ist voll. Geben Sie bei Bedarf Speicher frei und versuchen Sie es erneut.",
    discard_one: "Foto verwerfen",
    discard_other: "Fotos verwerfen",
    discardMessage: "Von einem mit der Kamera aufgenommenen Foto gibt es keine weitere Kopie.",
    unreadableMessage:
      "Die temporäre Kopie ist nicht mehr lesbar. Prüfen Sie, welche Fotos fehlen, und fügen Sie sie erneut hinzu.",
  },
  failures: {
    camera_denied:
      "Baufolio hat keinen Zugriff auf die Kamera. Erlauben Sie ihn in den Systemeinstellungen, um zu fotografieren. Alles andere lässt sich trotzdem speichern.",
    gallery_denied:
      "Baufolio hat keinen Zugriff auf Ihre Fotos. Erlauben Sie ihn in den Systemeinstellungen, um Fotos zu wählen. Alles andere lässt sich trotzdem speichern.",
    picker_failed:
      "Das Gerät konnte die Kamera nicht öffnen oder Ihre Auswahl nicht lesen. Versuchen Sie es erneut.",
    write_failed: "Speichern nicht möglich. Geben Sie Speicher frei und versuchen Sie es erneut.",
    too_large: "Die Datei ist größer als {{limit}}. Wählen Sie eine kleinere.",
    empty_file: "Die Datei ist leer. Liegt sie in einer Cloud, laden Sie sie zuerst herunter.",
    incomplete_copy:
      "Die Datei kam nur teilweise an. Laden Sie sie auf das Gerät und versuchen Sie es erneut.",
    unreadable_image:
      "Das Bild ist beschädigt oder hat ein Format, das dieses Gerät nicht lesen kann.",
  },
  viewer: {
    position: "{{number}} von {{total}}",
    previous: "Vorheriges Foto",
    next: "Nächstes Foto",
    takenAt: "Aufnahme: {{time}}",
    addedAt: "Abgelegt: {{time}}",
  },
  markup: {
    title: "Zeichnen",
    canvas: "Zeichenfläche",
    shareMarked: "Mit Zeichnung (PDF)",
    shareOriginal: "Ohne Zeichnung (JPEG)",
    undo: "Rückgängig",
    tool: "Werkzeug",
    color: "Farbe",
    tools: { arrow: "Pfeil", circle: "Kreis", freehand: "Freihand" },
    colors: { red: "Rot", yellow: "Gelb", blue: "Blau", white: "Weiß" },
  },
}
