export function buildPickedFile(fileName: string, content: string | Uint8Array) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { fileName, byteCount: bytes.length, readBytes: async () => bytes };
}
