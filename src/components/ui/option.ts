export interface Option<TValue extends string = string> {
  value: TValue
  label: string
  /** Second line in a picker sheet. */
  sublabel?: string | null
}
