import type { Page } from '@playwright/test';

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface MeasuredText {
  content: string;
  /** Whether `numberOfLines` cuts the text short. */
  isTruncated: boolean;
  /** The part of the layout that no ancestor clips. Content that vertical scrolling can reveal counts as inside it. */
  clipBox: Box;
  /** Identifies the enclosing scroll view or alert. Texts of different layers may pass behind each other. */
  layerIndex: number;
  /** Each word, with one box for each line that it occupies. */
  words: { content: string; boxes: Box[] }[];
}

/** Measures each text that a screen reader can reach in `page`. */
export function measureTexts(page: Page): Promise<MeasuredText[]> {
  return page.evaluate(() => {
    const allElements = [...document.querySelectorAll('*')];

    const listAncestors = (element: Element): Element[] =>
      element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];

    const isScrollView = (element: Element) => getComputedStyle(element).overflowY === 'auto';
    const isLayer = (element: Element) => isScrollView(element) || element.role === 'alert';

    function getClipBox(element: Element): Box {
      const box = { left: 0, right: innerWidth, top: -Infinity, bottom: Infinity };
      let isInsideScrollView = false;
      for (const ancestor of listAncestors(element)) {
        isInsideScrollView ||= isScrollView(ancestor);
        if (getComputedStyle(ancestor).overflow === 'visible') continue;
        const { left, right, top, bottom } = ancestor.getBoundingClientRect();
        box.left = Math.max(box.left, left);
        box.right = Math.min(box.right, right);
        if (isInsideScrollView) continue;
        box.top = Math.max(box.top, top);
        box.bottom = Math.min(box.bottom, bottom);
      }
      return box;
    }

    function measureWords(element: Element): MeasuredText['words'] {
      const words: MeasuredText['words'] = [];
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        for (const match of walker.currentNode.textContent!.matchAll(/[\p{L}\d]+([.,:'][\p{L}\d]+)*/gu)) {
          const range = document.createRange();
          range.setStart(walker.currentNode, match.index);
          range.setEnd(walker.currentNode, match.index + match[0].length);
          words.push({ content: match[0], boxes: [...range.getClientRects()].map((box) => box.toJSON()) });
        }
      }
      return words;
    }

    function isTruncated(element: Element): boolean {
      const { textOverflow, lineHeight } = getComputedStyle(element);
      const hasHiddenLine = element.scrollHeight - element.clientHeight > parseFloat(lineHeight) / 2;
      return textOverflow === 'ellipsis' && (element.scrollWidth > element.clientWidth || hasHiddenLine);
    }

    return [...document.querySelectorAll('[dir=auto]:not(input)')]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => ({
        content: element.textContent!,
        isTruncated: isTruncated(element),
        clipBox: getClipBox(element),
        layerIndex: allElements.indexOf(listAncestors(element).find(isLayer)!),
        words: measureWords(element),
      }));
  });
}
