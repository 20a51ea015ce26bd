export interface PickedContact {
  name: string
  role: string | null
  phone: string | null
  email: string | null
}

export type ContactPickResult =
  | { status: "picked"; contact: PickedContact }
  | { status: "cancelled" }
  | { status: "denied" }

export interface ContactPicker {
  pickContact(): Promise<ContactPickResult>
}
