import { parsePriceCents } from './prices';

const MAX_BASIS_POINTS = 10_000;

/** Reads `20`, `5,5` or `5.5 %` as basis points. An empty `text` is 0, and an invalid one null. */
export function parseVatRate(text: string): number | null {
  const basisPoints = parsePriceCents(text.replace('%', '').trim() || '0');
  return basisPoints !== null && basisPoints <= MAX_BASIS_POINTS ? basisPoints : null;
}
