import type { capture as english } from "@/i18n/en/capture"

export const capture: typeof english = {
  openCamera: "Kamera öffnen",
  title: "Foto gespeichert",
  defect: "Neuer Mangel",
  diary: "Heutiger Tagebucheintrag",
  invoice: "Beleg zu einer Rechnung",
  cost: "Beleg zu weiteren Kosten",
  document: "Als Dokument behalten",
  draftTitle: "Es gibt noch einen Entwurf",
  draftMessage:
    "Gehört das Foto dazu? Wenn Sie neu beginnen, wird der Text des Entwurfs gelöscht. Seine Fotos bleiben unter „Dokumente“.",
  replaceDraft: "Neu beginnen",
  addToDraft: "Zum Entwurf hinzufügen",
  keptAsDocument: "Das Foto liegt unter „Dokumente“",
}
