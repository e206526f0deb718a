import { collapseWhitespace } from '@/logic/format/collapseWhitespace';
import { MAX_TITLE_LENGTH } from './session';

/** Returns `text` trimmed and on one line, cut to `MAX_TITLE_LENGTH` code points, or null when it is blank. */
export function normalizeTitle(text: string): string | null {
  const codePoints = Array.from(collapseWhitespace(text));
  return codePoints.slice(0, MAX_TITLE_LENGTH).join('').trimEnd() || null;
}
