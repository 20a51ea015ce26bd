import type { documents as english } from "@/i18n/en/documents"

export const documents: typeof english = {
  add: "Dokument hinzufügen",
  addFirst: "Foto oder Datei hinzufügen",
  added_one: "Hinzugefügt",
  added_other: "{{count, number}} Fotos hinzugefügt",
  title: "Titel",
  editTitle: "Titel ändern",
  delete: "Datei löschen",
  deleteOwnedMessage: "Die Datei wird gelöscht und verschwindet auch aus „{{record}}“.",
  openExternally: "In anderer App öffnen",
  shareFailed:
    "Die Datei konnte nicht geteilt oder geöffnet werden. Geben Sie Speicher frei und versuchen Sie es erneut.",
  signedNotice: "Gehört zu einem unterschriebenen Eintrag und ist nicht mehr änderbar.",
  kinds: { photo: "Foto", receipt: "Beleg", document: "Dokument" },
  filters: { all: "Alle", photo: "Fotos", receipt: "Belege", document: "Dateien" },
  owners: {
    invoice: "Rechnung {{number}}",
    defect: "Mangel #{{number}} {{title}}",
    diary: "Bautagebuch, {{date}}",
  },
  emptyTitles: {
    all: "Noch keine Dokumente",
    photo: "Noch keine Fotos",
    receipt: "Noch keine Belege",
    document: "Noch keine Dateien",
  },
  emptyMessages: {
    all: "Hier erscheinen alle Fotos und Belege des Projekts sowie Ihre Pläne und Dateien.",
    photo: "Hier erscheinen Fotos aus Mängeln und Bautagebuch sowie alle, die Sie hinzufügen.",
    receipt: "Belege, die Sie zu Rechnungen oder Kosten hinzufügen, erscheinen hier.",
    document: "Legen Sie Verträge, Genehmigungen und Datenblätter beim Projekt ab.",
  },
}
