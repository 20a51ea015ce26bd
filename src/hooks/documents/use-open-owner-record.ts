import { useNavigation } from "@react-navigation/native"

import type { Attachment } from "@/domain/entities/attachment"

/** Returns a function that opens the record to which an attachment belongs. */
export function useOpenOwnerRecord(): (attachment: Attachment) => void {
  const navigation = useNavigation()
  return ({ projectId, ownerType, ownerId }) => {
    if (ownerId === null) return
    switch (ownerType) {
      case "invoice":
        return navigation.navigate("InvoiceDetail", { projectId, invoiceId: ownerId })
      case "cost":
        return navigation.navigate("CostForm", { projectId, costItemId: ownerId })
      case "defect":
        return navigation.navigate("DefectDetail", { projectId, defectId: ownerId })
      case "diary":
        return navigation.navigate("DiaryDetail", { projectId, diaryEntryId: ownerId })
      default:
        return
    }
  }
}
