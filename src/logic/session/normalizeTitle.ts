import { MAX_TITLE_LENGTH } from './session';

/** Returns `text` trimmed and on one line, cut to `MAX_TITLE_LENGTH` UTF-16 units, or null when it is blank. */
export function normalizeTitle(text: string): string | null {
  const title = text
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    // The cut can split a surrogate pair, and a lone surrogate is not valid UTF-8.
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
  return title === '' ? null : title;
}
