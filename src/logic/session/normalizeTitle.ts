import { MAX_TITLE_LENGTH } from './session';

/** Returns `text` trimmed and on one line, cut to `MAX_TITLE_LENGTH` code points, or null when it is blank. */
export function normalizeTitle(text: string): string | null {
  const codePoints = Array.from(text.replace(/\s+/g, ' ').trim());
  return codePoints.slice(0, MAX_TITLE_LENGTH).join('').trimEnd() || null;
}
