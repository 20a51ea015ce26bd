export const capture = {
  openCamera: "Open camera",
  title: "Photo saved",
  defect: "New defect",
  diary: "Today’s diary entry",
  invoice: "Receipt for an invoice",
  cost: "Receipt for a cost",
  document: "Keep as document",
  keptAsDocument: "The photo is under Documents",
}
