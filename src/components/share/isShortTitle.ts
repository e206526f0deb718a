/** Widths are in multiples of the title font's average lower-case letter. */
const MAX_SHORT_TITLE_WIDTH = 23;
const UPPER_CASE_WIDTH = 1.6;
const FULL_WIDTH = 2.4;
/** CJK characters and most emoji have this code point or a higher one. */
const MIN_FULL_WIDTH_CODE_POINT = 0x2600;

function estimateCharacterWidth(character: string): number {
  if (character.codePointAt(0)! >= MIN_FULL_WIDTH_CODE_POINT) return FULL_WIDTH;
  return character === character.toLowerCase() ? 1 : UPPER_CASE_WIDTH;
}

/** Returns whether `title` fits on one line of a card in the larger font size, which has no room for a second line. */
export function isShortTitle(title: string): boolean {
  const width = [...title].reduce((sum, character) => sum + estimateCharacterWidth(character), 0);
  return width <= MAX_SHORT_TITLE_WIDTH;
}
