/** Builds a `tel:` URL from a phone number as people write it. */
export function buildPhoneUrl(phone: string): string {
  // The trunk prefix in "+49 (0) 89 1234" must not be dialled after a country code.
  const withoutTrunkPrefix = phone.replace(/(\d\s*)\(0\)/, "$1")
  return `tel:${withoutTrunkPrefix.replace(/[^\d+]/g, "")}`
}

/** Builds a `mailto:` URL. Encoding keeps "?" and "&" in the address from adding headers. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace("%40", "@")}`
}
