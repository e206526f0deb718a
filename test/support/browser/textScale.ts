import type { Page } from '@playwright/test';

const STYLE_ID = 'text-scale';

interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

export async function resetTextScale(page: Page): Promise<void> {
  await page.evaluate((styleId) => document.getElementById(styleId)?.remove(), STYLE_ID);
}

/**
 * Scales the text of `page` as a phone's text size setting does, which react-native-web ignores.
 * react-native-web also drops the props that limit the scale, so they are read from React's fiber tree.
 */
export async function applyTextScale(page: Page, scale: number): Promise<void> {
  await resetTextScale(page);
  await page.evaluate(
    ({ requestedScale, styleId }) => {
      const maxScaleByNode = new Map<unknown, number>();
      function collectMaxScales(parent: Fiber, parentMaxScale: number): void {
        for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
          const { allowFontScaling = true, maxFontSizeMultiplier = parentMaxScale } =
            fiber.memoizedProps ?? {};
          const maxScale = allowFontScaling ? maxFontSizeMultiplier : 1;
          maxScaleByNode.set(fiber.stateNode, maxScale);
          collectMaxScales(fiber, maxScale);
        }
      }
      const root = document.getElementById('root');
      // The invite page is plain HTML, whose text the phone's browser scales.
      if (!root) return;
      const [, container] = Object.entries(root).find(([key]) => key.startsWith('__reactContainer'))!;
      collectMaxScales(container.stateNode.current, Infinity);

      const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
      const rules = elements.map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const elementScale = Math.min(requestedScale, maxScaleByNode.get(element)!);
        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${elementScale}) !important;
          line-height: calc(${lineHeight} * ${elementScale}) !important;
        }`;
      });
      const style = Object.assign(document.createElement('style'), { id: styleId });
      style.textContent = rules.join('\n');
      document.head.append(style);
    },
    { requestedScale: scale, styleId: STYLE_ID },
  );
}
