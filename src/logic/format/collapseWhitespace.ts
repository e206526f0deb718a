/** Returns `text` on one line, with single spaces between its words and none around them. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
