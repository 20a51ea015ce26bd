import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { PhotoSelection } from "@/domain/attachments/photo"
import type { DefectFilter } from "@/domain/defects/defect-filter"
import type { PinPlacement } from "@/domain/entities/drawing"
import type { ProjectTabRequest } from "@/domain/project-tabs"

export type DrawerParams = {
  ProjectList: undefined
  Deadlines: undefined
  Settings: undefined
}

/** A form route without its record's id creates a new record. */
export type StackParams = {
  Home: NavigatorScreenParams<DrawerParams> | undefined
  Search: undefined
  Project: { projectId: string; tabRequest?: ProjectTabRequest }
  ProjectForm: { projectId?: string }
  Trades: { projectId: string }
  TradeForm: { projectId: string; tradeId?: string }
  InvoiceDetail: { projectId: string; invoiceId: string }
  InvoiceForm: { projectId: string; invoiceId?: string; focusedPaymentRowIndex?: number }
  CostForm: { projectId: string; costItemId?: string }
  DefectDetail: { projectId: string; defectId: string }
  DefectForm: { projectId: string; defectId?: string; pin?: PinPlacement; filter?: DefectFilter }
  Drawing: { projectId: string; drawingId: string; defectId?: string; filter?: DefectFilter }
  PinPlacement: { projectId: string; defectId?: string; pin?: PinPlacement }
  DiaryDetail: { projectId: string; diaryEntryId: string }
  DiaryForm: { projectId: string; diaryEntryId?: string }
  DiarySignature: { projectId: string; diaryEntryId: string }
  CompanyDetail: { projectId: string; companyId: string }
  CompanyForm: { projectId: string; companyId?: string }
  ContactForm: { projectId: string; companyId: string; contactId?: string }
  PhaseForm: { projectId: string; phaseId?: string }
  PhotoViewer: PhotoSelection
  PhotoMarkup: { attachmentId: string }
  DocumentViewer: { attachmentId: string; hasRecordActions?: boolean }
  SenderForm: undefined
  Storage: undefined
}

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
