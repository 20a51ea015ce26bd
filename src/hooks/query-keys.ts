/** A name that is unique to the query, followed by every parameter that its result depends on. */
export type QueryKey = readonly [name: string, ...parameters: unknown[]]
