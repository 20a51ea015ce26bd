import { StackActions, useNavigation } from "@react-navigation/native"

import type { DeadlineReference } from "@/domain/deadlines/deadline"

export function useOpenDeadlineRecord(): (projectId: string, deadline: DeadlineReference) => void {
  const navigation = useNavigation()
  // `navigate` would reuse an open detail screen, and with it another record's open sheet.
  return (projectId, { kind, recordId }) =>
    navigation.dispatch(
      kind === "defect"
        ? StackActions.push("DefectDetail", { projectId, defectId: recordId })
        : StackActions.push("InvoiceDetail", { projectId, invoiceId: recordId }),
    )
}
