import type { Page } from '@playwright/test';
import { type Box, type MeasuredText, measureTexts } from './measureTexts';

/** A longer text is a player's own title or name, which may end in an ellipsis. */
const MAX_UNTRUNCATED_LENGTH = 16;
/** A longer word may be wider than its column. */
const MAX_UNBROKEN_WORD_LENGTH = 12;
const TOLERANCE_PX = 1;

/** A word's box includes the font's ascent and descent, so only its middle half is compared vertically. */
function getInkBox({ left, right, top, bottom }: Box): Box {
  const inset = (bottom - top) / 4;
  return { left, right, top: top + inset, bottom: bottom - inset };
}

function listInkBoxes(text: MeasuredText): Box[] {
  return text.words.flatMap((word) => word.boxes.map(getInkBox));
}

function isIntersecting(first: Box, second: Box): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > TOLERANCE_PX && height > TOLERANCE_PX;
}

function isInside(inner: Box, outer: Box): boolean {
  const margins = [
    inner.left - outer.left,
    outer.right - inner.right,
    inner.top - outer.top,
    outer.bottom - inner.bottom,
  ];
  return Math.min(...margins) >= -TOLERANCE_PX;
}

function findTextFaults(text: MeasuredText): string[] {
  if (text.isTruncated) {
    return text.content.length <= MAX_UNTRUNCATED_LENGTH ? [`"${text.content}" is truncated`] : [];
  }
  const isClipped = !listInkBoxes(text).every((box) => isInside(box, text.clipBox));
  const brokenWords = text.words.filter(
    (word) => word.boxes.length > 1 && word.content.length <= MAX_UNBROKEN_WORD_LENGTH,
  );
  return [
    ...(isClipped ? [`"${text.content}" is clipped`] : []),
    ...brokenWords.map((word) => `"${word.content}" is broken across lines`),
  ];
}

function isOverlapping(first: MeasuredText, second: MeasuredText): boolean {
  if (first.isTruncated || second.isTruncated || first.layerIndex !== second.layerIndex) return false;
  return listInkBoxes(first).some((box) => listInkBoxes(second).some((other) => isIntersecting(box, other)));
}

/** Describes each text of `page` that is clipped, truncated, broken inside a word, or drawn over another. */
export async function findLayoutFaults(page: Page): Promise<string[]> {
  const texts = await measureTexts(page);
  const overlaps = texts.flatMap((text, index) =>
    texts
      .slice(index + 1)
      .filter((other) => isOverlapping(text, other))
      .map((other) => `"${text.content}" overlaps "${other.content}"`),
  );
  return [...texts.flatMap(findTextFaults), ...overlaps];
}
