// Deletes the built-in methods that Hermes lacks, so that a call fails in Jest as it does on a phone.

const iteratorPrototype: object = Object.getPrototypeOf(Object.getPrototypeOf([].values()))

const unsupportedMethods: [owner: object, methodNames: string[]][] = [
  [Array, ["fromAsync"]],
  [Array.prototype, ["toSorted"]],
  [Map, ["groupBy"]],
  [Object, ["groupBy"]],
  [Uint8Array, ["fromBase64", "fromHex"]],
  [Uint8Array.prototype, ["toBase64", "toHex"]],
  [
    iteratorPrototype,
    [
      "drop",
      "every",
      "filter",
      "find",
      "flatMap",
      "forEach",
      "map",
      "reduce",
      "some",
      "take",
      "toArray",
    ],
  ],
]

for (const [owner, methodNames] of unsupportedMethods) {
  for (const methodName of methodNames) Reflect.deleteProperty(owner, methodName)
}

// Expo's polyfill decodes only UTF-8.
globalThis.TextDecoder = class extends TextDecoder {
  constructor(label?: string, options?: TextDecoderOptions) {
    super(label, options)
    if (this.encoding !== "utf-8") throw new RangeError(`label must name UTF-8, got "${label}"`)
  }
}
