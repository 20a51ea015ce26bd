import type { UseQueryResult } from "@tanstack/react-query"

import { listTrades } from "@/database/repositories/trade-repository"
import type { Trade } from "@/domain/entities/trade"
import { useDatabaseQuery } from "@/hooks/use-database-query"

export function useTradesQuery(projectId: string): UseQueryResult<Trade[]> {
  return useDatabaseQuery(["trades", projectId], (executor) => listTrades(executor, projectId))
}
