export function decodeBase64(base64: string): Uint8Array {
  const binaryString = atob(base64)
  const bytes = new Uint8Array(binaryString.length)
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binaryString.charCodeAt(index)
  }
  return bytes
}
