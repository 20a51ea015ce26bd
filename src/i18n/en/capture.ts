export const capture = {
  openCamera: "Open camera",
  title: "Photo saved",
  defect: "New defect",
  diary: "Today’s diary entry",
  invoice: "Receipt for an invoice",
  cost: "Receipt for a cost",
  document: "Keep as document",
  draftTitle: "You have an unsaved draft",
  draftMessage:
    "Does this photo belong to it? Starting anew deletes the draft’s text and keeps its photos under Documents.",
  replaceDraft: "Discard and start anew",
  addToDraft: "Add photo to the draft",
  keptAsDocument: "The photo is under Documents",
}
