import { useState } from "react"

import type { Project } from "@/domain/entities/project"
import { useFormatters } from "@/hooks/use-formatters"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import { useToday } from "@/hooks/use-today"
import {
  createEInvoiceDraft,
  hasNewInvoiceDraft,
} from "@/services/e-invoice/create-e-invoice-draft"
import type { ServiceContext } from "@/services/service-context"

export type EInvoiceImportState =
  | { step: "idle" | "confirming_replacement" | "reading" }
  | { step: "failed"; error: Error }

interface ImportOptions {
  /** When false, an unsaved invoice leads to the step "confirming_replacement". */
  replacesDraft: boolean
}

export interface EInvoiceImport {
  state: EInvoiceImportState
  startImport: (options: ImportOptions) => void
  resetImport: () => void
}

/** Picks a file and turns it into the draft of a new invoice, then calls `onDraftCreated`. */
export function useEInvoiceImport(project: Project, onDraftCreated: () => void): EInvoiceImport {
  const { locale } = useFormatters()
  const today = useToday()
  const [state, setState] = useState<EInvoiceImportState>({ step: "idle" })

  async function importFile(
    context: ServiceContext,
    { replacesDraft }: ImportOptions,
  ): Promise<void> {
    setState({ step: "idle" })
    const hasDraft = await context.database.runRead((executor) =>
      hasNewInvoiceDraft(executor, project.id),
    )
    if (hasDraft && !replacesDraft) {
      setState({ step: "confirming_replacement" })
      return
    }

    const pickedDocument = await context.adapters.documentPicker.pickDocument()
    if (pickedDocument === null) return
    setState({ step: "reading" })
    await createEInvoiceDraft(context, pickedDocument, { project, today, locale })
    setState({ step: "idle" })
    onDraftCreated()
  }

  const { mutate } = useServiceMutation(importFile, {
    onError: (error) => setState({ step: "failed", error }),
  })
  return { state, startImport: mutate, resetImport: () => setState({ step: "idle" }) }
}
