import { QueryClientProvider } from "@tanstack/react-query"
import { act, render, screen } from "@testing-library/react-native"
import { Text } from "react-native"

import { VisibilityProvider } from "@/components/providers/visibility-provider"
import { createQueryClient } from "@/hooks/query-client"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { ServiceReactContext } from "@/hooks/use-service-context"
import { createTestContext } from "@test/create-test-context"

/** Renders a visible component whose query yields "first", and "second" from then on. */
async function renderQuery() {
  const context = await createTestContext()
  const queryClient = createQueryClient()
  const readName = jest.fn(async () => "second").mockResolvedValueOnce("first")
  const Name = jest.fn(function Name() {
    return <Text>{useDatabaseQuery(["projectName"], readName).data}</Text>
  })
  const nameElement = <Name />
  const buildTree = (isVisible: boolean) => (
    <ServiceReactContext value={context}>
      <QueryClientProvider client={queryClient}>
        <VisibilityProvider isVisible={isVisible}>{nameElement}</VisibilityProvider>
      </QueryClientProvider>
    </ServiceReactContext>
  )
  await render(buildTree(true))
  await screen.findByText("first")

  return {
    readName,
    Name,
    setVisible: (isVisible: boolean) => screen.rerender(buildTree(isVisible)),
    invalidateQueries: () => act(() => queryClient.invalidateQueries()),
  }
}

test("hiding and showing does not render a component with a query", async () => {
  const { Name, setVisible } = await renderQuery()
  Name.mockClear()

  await setVisible(false)
  await setVisible(true)

  expect(Name).not.toHaveBeenCalled()
})

test("an invalidated query does not refetch while it is hidden", async () => {
  const { readName, setVisible, invalidateQueries } = await renderQuery()
  await setVisible(false)

  await invalidateQueries()

  expect(readName).toHaveBeenCalledTimes(1)
})

test("an invalidated query refetches when it is shown", async () => {
  const { setVisible, invalidateQueries } = await renderQuery()
  await setVisible(false)
  await invalidateQueries()

  await setVisible(true)

  expect(await screen.findByText("second")).toBeOnTheScreen()
})
