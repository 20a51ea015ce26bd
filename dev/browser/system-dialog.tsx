import type { ReactNode } from "react"
import { flushSync } from "react-dom"
import { createRoot } from "react-dom/client"

/**
 * Shows a simulated system dialog. Resolves with the form's fields when a button in `content`
 * submits it, and with null when the dialog is cancelled.
 */
export function showSystemDialog(
  title: string,
  content: ReactNode,
  cancelLabel = "Cancel",
): Promise<FormData | null> {
  const dialog = document.body.appendChild(document.createElement("dialog"))
  dialog.className = "device-ui"
  dialog.ariaLabel = title

  let formData: FormData | null = null
  dialog.addEventListener("submit", ({ target, submitter }) => {
    if (target instanceof HTMLFormElement) formData = new FormData(target, submitter)
  })

  const root = createRoot(dialog)
  flushSync(() =>
    root.render(
      <form method="dialog">
        <h2>{title}</h2>
        {content}
        <button type="button" onClick={() => dialog.close()}>
          {cancelLabel}
        </button>
      </form>,
    ),
  )
  dialog.showModal()

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      root.unmount()
      dialog.remove()
      resolve(formData)
    })
  })
}

export function closeSystemDialog(title: string): void {
  document.querySelector<HTMLDialogElement>(`dialog[aria-label="${title}"]`)?.close()
}
