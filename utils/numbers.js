/** A number as people type it, in either width and with either decimal mark. NaN for anything else. */
export function parseTypedNumber(text) {
  const plain = text
    .normalize('NFKC')
    .trim()
    .replace(/[,、。]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** Digits only, so that "1,000" is refused instead of being read as 1. */
export const parseTypedCount = (text) =>
  /^\d+$/.test(text.normalize('NFKC').trim()) ? parseTypedNumber(text) : NaN;
