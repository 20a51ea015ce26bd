import { MutationCache, QueryClient } from "@tanstack/react-query"

/**
 * The app is the database's only writer, so a result stays fresh until a mutation ends. Each mutation
 * invalidates every query, and only the queries of the visible screen refetch at once. A result
 * is dropped with its last observer, so that a screen never opens with outdated data.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // In the default network mode, React Query pauses while the device is offline.
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onSettled: () => void queryClient.invalidateQueries(),
    }),
  })
  return queryClient
}
