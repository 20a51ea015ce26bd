import { PROJECT_TABS, type ProjectTab } from "@/domain/project-tabs"

import {
  breakNumberFormatting,
  capturePhoto,
  chooseFixture,
  corruptDatabase,
  createProject,
  lockApp,
  pressLabel,
  pressRecord,
  scrollToEnd,
  selectDrawingView,
  selectProjectTab,
  type Step,
  typeSearchQuery,
  waitForButton,
} from "./screen-steps"

/** The steps from the project list to each screen. */
type ScreenCatalog = Record<string, Step[]>

const openDrawer = pressLabel("projects.openMenu")
const openSettings = pressLabel("projects.settings")
const openSearch = pressLabel("search.fieldLabel")
const openProject = pressRecord(/Birkenweg/)

function buildTabSteps(tab: ProjectTab, ...steps: Step[]): Step[] {
  return [openProject, selectProjectTab(tab), ...steps]
}

const projectActionSteps = [openProject, pressLabel("projects.actions")]
const firstFinanceSteps = [
  createProject,
  selectProjectTab("finances"),
  pressLabel("finances.list.add"),
]
const financeAddSteps = buildTabSteps("finances", pressLabel("finances.list.add"))
const invoiceSteps = buildTabSteps("finances", pressRecord(/^Holzbau Auer/))
const defectSteps = buildTabSteps("defects", pressRecord(/^#3 /))
const photoSteps = [...defectSteps, pressRecord(/^(Photo|Foto) 1/)]
const diaryEntrySteps = buildTabSteps("diary", pressRecord(/Downpipes|Fallrohre/))
const companySteps = buildTabSteps("companies", pressRecord(/^Elektro Yılmaz/))

export const FRESH_INSTALL_SCREENS: ScreenCatalog = {
  projects: [],
  drawer: [openDrawer],
  deadlines: [openDrawer, pressLabel("deadlines.title")],
  search: [openSearch],
  settings: [openSettings],
  "settings-end": [openSettings, scrollToEnd],
  language: [openSettings, pressLabel("settings.language.title")],
  "sender-form": [openSettings, pressLabel("settings.sender.title")],
  storage: [openSettings, pressLabel("archive.storage.title")],
  lock: [openSettings, lockApp],
  "import-preview": [
    chooseFixture("archive.import.title", "compatibility/backup-v1.zip"),
    waitForButton("archive.import.confirm"),
  ],
  "import-error": [
    chooseFixture("archive.import.title", "plans/vector.pdf"),
    waitForButton("archive.import.chooseAgain"),
  ],
  recovery: [corruptDatabase, waitForButton("recovery.startOver")],
  "recovery-start-over": [corruptDatabase, pressLabel("recovery.startOver")],
  "project-form": [pressLabel("projects.create")],
  ...Object.fromEntries(PROJECT_TABS.map((tab) => [tab, [createProject, selectProjectTab(tab)]])),
  "camera-result": [createProject, capturePhoto],
  trades: [createProject, pressLabel("projects.actions"), pressLabel("projects.trades")],
  "invoice-form": [...firstFinanceSteps, pressLabel("finances.kinds.standard")],
  "cost-form": [...firstFinanceSteps, pressLabel("finances.list.addCost")],
  "e-invoice-form": [
    ...firstFinanceSteps,
    chooseFixture("eInvoice.action", "e-invoices/ubl-invoice.xml"),
    waitForButton("eInvoice.addCompany"),
  ],
  "defect-form": [createProject, selectProjectTab("defects"), pressLabel("defects.newTitle")],
  "defect-drawing": [createProject, selectProjectTab("defects"), selectDrawingView],
  "drawing-pages": [
    createProject,
    selectProjectTab("defects"),
    selectDrawingView,
    pressLabel("drawings.add"),
    chooseFixture("drawings.import.files", "plans/vector.pdf"),
    waitForButton("drawings.import.selectAll"),
  ],
  "diary-form": [createProject, pressLabel("diary.writeToday")],
  "company-form": [createProject, selectProjectTab("companies"), pressLabel("companies.add")],
  "phase-form": [createProject, selectProjectTab("schedule"), pressLabel("schedule.add")],
}

/** These share one device, so their steps must not write. */
export const SAMPLE_PROJECT_SCREENS: ScreenCatalog = {
  projects: [],
  drawer: [openDrawer],
  deadlines: [openDrawer, pressLabel("deadlines.title")],
  search: [openSearch, typeSearchQuery("brandner")],
  storage: [openSettings, pressLabel("archive.storage.title")],
  ...Object.fromEntries(PROJECT_TABS.map((tab) => [tab, buildTabSteps(tab)])),
  "overview-end": [openProject, scrollToEnd],
  // The chart consumes the first scroll.
  "schedule-end": buildTabSteps("schedule", scrollToEnd, scrollToEnd),
  "screen-error": [
    openDrawer,
    breakNumberFormatting,
    pressLabel("deadlines.title"),
    waitForButton("ui.retry"),
  ],
  "project-actions": projectActionSteps,
  "project-form": [...projectActionSteps, pressLabel("projects.edit")],
  "project-export": [...projectActionSteps, pressLabel("projects.export")],
  "project-delete": [...projectActionSteps, pressLabel("projects.delete")],
  trades: [...projectActionSteps, pressLabel("projects.trades")],
  "trade-form": [
    ...projectActionSteps,
    pressLabel("projects.trades"),
    pressRecord(/^(Electrical|Elektro)/),
  ],
  "finance-add": financeAddSteps,
  "finance-csv": buildTabSteps("finances", pressLabel("finances.list.exportCsv")),
  "invoice-detail": invoiceSteps,
  "invoice-detail-end": [...invoiceSteps, scrollToEnd],
  "invoice-form": [...invoiceSteps, pressLabel("finances.form.editInvoice")],
  "invoice-form-end": [...invoiceSteps, pressLabel("finances.form.editInvoice"), scrollToEnd],
  payment: [...invoiceSteps, pressLabel("finances.payment.record")],
  "cost-form": buildTabSteps("finances", pressRecord(/Dehumidifier|Bautrockner/)),
  "defect-detail": defectSteps,
  "defect-detail-end": [...defectSteps, scrollToEnd],
  "defect-form": [...defectSteps, pressLabel("defects.editTitle")],
  "defect-status": [...defectSteps, pressLabel("defects.actions.mark_fixed")],
  "defect-notice": buildTabSteps("defects", pressLabel("reports.notice.title")),
  "defect-drawing": buildTabSteps("defects", selectDrawingView),
  drawing: [...defectSteps, pressLabel("drawings.pin.show")],
  "pin-placement": [...defectSteps, pressLabel("drawings.pin.move")],
  "photo-viewer": photoSteps,
  "photo-markup": [...photoSteps, pressLabel("attachments.markup.title")],
  "diary-detail": diaryEntrySteps,
  "diary-signed": buildTabSteps("diary", pressRecord(/Floor insulation|Bodendämmung/)),
  "diary-form": [...diaryEntrySteps, pressLabel("diary.editTitle")],
  "diary-signature": [...diaryEntrySteps, pressLabel("diary.signature.sign")],
  "diary-pdf": buildTabSteps("diary", pressLabel("reports.diary.create")),
  "company-detail": companySteps,
  "company-form": [...companySteps, pressLabel("companies.editTitle")],
  "contact-form": [...companySteps, pressRecord(/^Deniz Yılmaz/)],
  "phase-form": buildTabSteps("schedule", pressRecord(/^(Screed|Estrich)/)),
  "document-add": buildTabSteps("documents", pressLabel("documents.add")),
  "document-viewer": buildTabSteps("documents", pressRecord(/^(Building permit|Baugenehmigung)/)),
}
