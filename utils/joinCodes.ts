export const JOIN_CODE_LENGTH = 6;

/** Reads a code as it is typed, or out of a pasted link or invitation. */
export function extractJoinCode(text: string): string {
  const codeText = /\/join\/([a-z0-9]+)/i.exec(text)?.[1] ?? text;
  return codeText
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, JOIN_CODE_LENGTH);
}
