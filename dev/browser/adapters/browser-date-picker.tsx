import type { DatePicker } from "@/device/date-picker"

import { closeSystemDialog, showSystemDialog } from "../system-dialog"

const DIALOG_TITLE = "Date picker"

export const browserDatePicker: DatePicker = {
  presentation: "dialog",

  async pickDate(initialDate) {
    const formData = await showSystemDialog(
      DIALOG_TITLE,
      <>
        <label>
          Date
          <input
            type="date"
            name="date"
            defaultValue={initialDate}
            min="1900-01-01"
            max="2100-12-31"
            required
          />
        </label>
        <button>OK</button>
      </>,
    )
    const date = formData?.get("date")
    return typeof date === "string" ? date : null
  },

  dismissDialog: async () => closeSystemDialog(DIALOG_TITLE),
}
