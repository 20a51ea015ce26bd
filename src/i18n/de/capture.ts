import type { capture as english } from "@/i18n/en/capture"

export const capture: typeof english = {
  openCamera: "Kamera öffnen",
  title: "Foto gespeichert",
  defect: "Neuer Mangel",
  diary: "Heutiger Tagebucheintrag",
  invoice: "Beleg zu einer Rechnung",
  cost: "Beleg zu weiteren Kosten",
  document: "Als Dokument behalten",
  keptAsDocument: "Das Foto liegt unter „Dokumente“",
}
