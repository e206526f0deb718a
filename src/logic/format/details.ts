const NO_BREAK_SPACE = '\u00A0';

/** Returns `text` with no-break spaces, so that it stays on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Joins the truthy `details` with " · ". A line never starts with the separator. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}
