const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" }

/** The class is not exported, so that only the `html` tag can create markup. */
class Html {
  private readonly markup: string

  constructor(markup: string) {
    this.markup = markup
  }

  toString(): string {
    return this.markup
  }
}

export type { Html }

type HtmlValue = Html | Html[] | string | number | null

function serializeValue(value: HtmlValue = null): string {
  if (value === null) return ""
  if (typeof value === "string") return value.replace(/[&<>"]/g, (match) => ENTITIES[match] ?? "")
  return Array.isArray(value) ? value.join("") : value.toString()
}

/** A template tag that escapes every interpolated string. Attributes must use double quotes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(""),
  )
}
