import type { ContactPicker, PickedContact } from "@/device/contact-picker"

import { getDeviceState } from "../device-state"
import { showSystemDialog } from "../system-dialog"

const ADDRESS_BOOK: PickedContact[] = [
  {
    name: "Anna Lindner",
    role: "Site manager",
    phone: "+49 171 3920010",
    email: "anna.lindner@example.com",
  },
  { name: "Mehmet Aydın", role: null, phone: "+49 171 3920011", email: null },
  { name: "Paul Krüger", role: "Surveyor", phone: null, email: "paul.krueger@example.com" },
]

export const browserContactPicker: ContactPicker = {
  async pickContact() {
    if (getDeviceState().areContactsDenied) return { status: "denied" }

    const formData = await showSystemDialog(
      "Simulated address book",
      ADDRESS_BOOK.map(({ name }) => (
        <button key={name} name="contactName" value={name}>
          {name}
        </button>
      )),
    )
    const contact = ADDRESS_BOOK.find(({ name }) => name === formData?.get("contactName"))
    return contact ? { status: "picked", contact } : { status: "cancelled" }
  },
}
