import { createExpoSqlDriver } from "@/device/expo/expo-sql-driver"

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }))

const { openDatabaseAsync } = jest.requireMock<{ openDatabaseAsync: jest.Mock }>("expo-sqlite")
const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() }
const driver = createExpoSqlDriver("file:///data/")

beforeEach(() => {
  statement.finalizeAsync.mockReset()
  statement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[7, "a"]] })
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement })
})

test("opens a new connection in the given directory", async () => {
  await driver.openConnection()

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    "baufolio.db",
    { useNewConnection: true },
    "file:///data/",
  )
})

test("binds the parameters and returns rows as arrays", async () => {
  const connection = await driver.openConnection()

  expect(await connection.executeStatement("SELECT ?, 'a'", [7])).toEqual([[7, "a"]])
  expect(statement.executeForRawResultAsync).toHaveBeenLastCalledWith([7])
})

test("finalizes a statement after its execution", async () => {
  const connection = await driver.openConnection()

  await connection.executeStatement("SELECT 1", [])

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1)
})

test("keeps the first error when finalizing a failed statement fails too", async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error("disk is full"))
  statement.finalizeAsync.mockRejectedValue(new Error("finalize failed"))
  const connection = await driver.openConnection()

  await expect(connection.executeStatement("COMMIT", [])).rejects.toThrow("disk is full")
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1)
})
