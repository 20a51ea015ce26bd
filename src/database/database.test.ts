import { deleteProject, listProjects } from "@/database/repositories/project-repository"
import { createTestContext } from "@test/create-test-context"
import { createProjectFixture } from "@test/fixtures/project-fixture"

test("a concurrent read does not see the writes of a transaction that rolls back", async () => {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)

  const [, read] = await Promise.allSettled([
    context.database.runTransaction(async (transaction) => {
      await deleteProject(transaction, projectId)
      throw new Error("Injected error")
    }),
    context.database.runRead(listProjects),
  ])

  expect(read).toMatchObject({ value: [{ id: projectId }] })
})

test("a failed commit rejects with its own error", async () => {
  const context = await createTestContext()
  context.adapters.sqlDriver.failNextStatement(/^COMMIT/, "database or disk is full")

  await expect(createProjectFixture(context)).rejects.toThrow("database or disk is full")
})

test("the next transaction works after a failed commit", async () => {
  const context = await createTestContext()
  context.adapters.sqlDriver.failNextStatement(/^COMMIT/)
  await Promise.allSettled([createProjectFixture(context, { name: "Rolled back" })])

  await createProjectFixture(context, { name: "Committed" })

  expect(await context.database.runRead(listProjects)).toMatchObject([{ name: "Committed" }])
})
