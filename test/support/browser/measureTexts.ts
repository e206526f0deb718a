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
  /** The part of the layout that no ancestor clips. Content that scrolling can reveal counts as inside it. */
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

    const isLayer = (element: Element) =>
      getComputedStyle(element).overflow.includes('auto') || element.role === 'alert';

    /** Lists the boxes of the ancestors that clip `element` on one axis, inside the nearest that scrolls on it. */
    function listClipBoxes(element: Element, property: 'overflowX' | 'overflowY'): Box[] {
      const boxes: Box[] = [];
      for (const ancestor of listAncestors(element)) {
        const overflow = getComputedStyle(ancestor)[property];
        if (overflow === 'auto') break;
        if (overflow === 'hidden') boxes.push(ancestor.getBoundingClientRect());
      }
      return boxes;
    }

    function getClipBox(element: Element): Box {
      const horizontalBoxes = listClipBoxes(element, 'overflowX');
      const verticalBoxes = listClipBoxes(element, 'overflowY');
      return {
        left: Math.max(...horizontalBoxes.map((box) => box.left)),
        right: Math.min(...horizontalBoxes.map((box) => box.right)),
        top: Math.max(...verticalBoxes.map((box) => box.top)),
        bottom: Math.min(...verticalBoxes.map((box) => box.bottom)),
      };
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
