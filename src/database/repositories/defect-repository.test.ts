import { deleteCompany } from "@/database/repositories/company-repository"
import { recordDefectNotice } from "@/database/repositories/defect-event-repository"
import {
  changeDefectStatus,
  deleteDefect,
  saveDefect,
} from "@/database/repositories/defect-repository"
import { defectEvents } from "@/database/schema/defects"
import type { DefectAction } from "@/domain/defects/defect-status"
import type { DefectInput } from "@/domain/entities/defect"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import {
  buildDefectInput,
  createDefectFixture,
  getDefectDetails,
} from "@test/fixtures/defect-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

function applyAction(defectId: string, action: DefectAction, comment: string | null = null) {
  return context.runWrite((transaction) =>
    changeDefectStatus(transaction, defectId, action, comment),
  )
}

function editDefect(defectId: string, overrides: Partial<DefectInput>) {
  return context.runWrite((transaction) =>
    saveDefect(transaction, defectId, buildDefectInput(projectId, overrides)),
  )
}

async function getHistory(defectId: string) {
  return (await getDefectDetails(context, defectId)).history
}

describe("numbers", () => {
  test("each project counts its defects from 1", async () => {
    await createDefectFixture(context, projectId)
    const secondId = await createDefectFixture(context, projectId)
    const otherProjectDefectId = await createDefectFixture(
      context,
      await createProjectFixture(context),
    )

    expect(await getDefectDetails(context, secondId)).toMatchObject({ number: 2 })
    expect(await getDefectDetails(context, otherProjectDefectId)).toMatchObject({ number: 1 })
  })

  test("the number of a deleted defect is not reused", async () => {
    const deletedId = await createDefectFixture(context, projectId)
    await context.runWrite((transaction) => deleteDefect(transaction, deletedId))

    const defectId = await createDefectFixture(context, projectId)

    expect(await getDefectDetails(context, defectId)).toMatchObject({ number: 2 })
  })
})

describe("status", () => {
  test("a new defect has one history row from no status to open", async () => {
    const defectId = await createDefectFixture(context, projectId, { deadline: "2027-04-01" })

    expect(await getHistory(defectId)).toMatchObject([
      { kind: "status", fromStatus: null, toStatus: "open" },
    ])
  })

  test("an action changes the status and records its comment", async () => {
    const defectId = await createDefectFixture(context, projectId)

    await applyAction(defectId, "start", "Crew on site")

    expect(await getDefectDetails(context, defectId)).toMatchObject({
      status: "in_progress",
      history: [{}, { fromStatus: "open", toStatus: "in_progress", comment: "Crew on site" }],
    })
  })

  test("a repeated action writes one history row", async () => {
    const defectId = await createDefectFixture(context, projectId)

    await Promise.all([applyAction(defectId, "mark_fixed"), applyAction(defectId, "mark_fixed")])

    expect(await getHistory(defectId)).toHaveLength(2)
  })

  test("an open defect cannot be accepted", async () => {
    const defectId = await createDefectFixture(context, projectId)

    await expect(applyAction(defectId, "accept")).rejects.toThrow(
      'action "accept" is not allowed in status "open"',
    )
  })
})

describe("history", () => {
  test("a changed deadline is recorded with both dates", async () => {
    const defectId = await createDefectFixture(context, projectId, { deadline: "2027-04-01" })

    await editDefect(defectId, { deadline: "2027-04-08" })

    expect((await getHistory(defectId)).slice(1)).toMatchObject([
      { kind: "deadline", fromValue: "2027-04-01", toValue: "2027-04-08" },
    ])
  })

  test("a changed company is recorded by name, which outlives the company", async () => {
    const companyId = await createCompanyFixture(context, projectId)
    const defectId = await createDefectFixture(context, projectId)

    await editDefect(defectId, { companyId })
    await context.runWrite((transaction) => deleteCompany(transaction, companyId))

    expect((await getHistory(defectId)).slice(1)).toMatchObject([
      { kind: "company", fromValue: null, toValue: "Elektro Huber" },
      { kind: "company", fromValue: "Elektro Huber", toValue: null },
    ])
  })

  test("a changed title adds no row", async () => {
    const defectId = await createDefectFixture(context, projectId)

    await editDefect(defectId, { title: "Hollow screed" })

    expect(await getHistory(defectId)).toHaveLength(1)
  })

  test("a notice is recorded on each defect with its current status", async () => {
    const openId = await createDefectFixture(context, projectId)
    const startedId = await createDefectFixture(context, projectId, { status: "in_progress" })

    await context.runWrite((transaction) =>
      recordDefectNotice(transaction, [openId, startedId], "Elektro Huber"),
    )

    const notice = { kind: "notice", toValue: "Elektro Huber" }
    expect((await getHistory(openId)).at(-1)).toMatchObject({ ...notice, toStatus: "open" })
    expect((await getHistory(startedId)).at(-1)).toMatchObject({
      ...notice,
      toStatus: "in_progress",
    })
  })

  test("rows keep their order when the clock is set back", async () => {
    const defectId = await createDefectFixture(context, projectId)
    context.adapters.clock.setCurrentDate("2026-01-01")

    await applyAction(defectId, "start")

    const statuses = (await getHistory(defectId)).map((event) => event.toStatus)
    expect(statuses).toEqual(["open", "in_progress"])
  })

  test("the database refuses to update a row", async () => {
    await createDefectFixture(context, projectId)

    const update = context.runWrite(async ({ executor }) => {
      await executor.update(defectEvents).set({ comment: "Edited" })
    })

    await expect(update).rejects.toMatchObject({
      cause: { message: expect.stringContaining("defect_events rows are immutable") },
    })
  })
})
