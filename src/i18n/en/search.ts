export const search = {
  title: "Search",
  fieldLabel: "Search all projects",
  promptTitle: "Find anything",
  promptMessage: "Type at least two characters of a name, number, title or note.",
  noResultsTitle: "Nothing found for “{{query}}”",
  noResultsMessage: "Check the spelling, or try a shorter part of the word.",
  truncated: "Only the first {{count, number}} are shown. Type more to narrow them down.",
  groups: {
    project: "Projects",
    invoice: "Invoices",
    cost: "Costs",
    defect: "Defects",
    diary: "Diary",
    document: "Documents",
    company: "Companies",
  },
}
