import type { Page } from '@playwright/test';

const STYLE_ID = 'text-scale';

/**
 * Scales the text of `page` as a phone's text size setting does, which react-native-web ignores.
 * react-native-web also drops `maxFontSizeMultiplier`, so that prop is read from the element's React fiber.
 */
export async function applyTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate(
    ({ requestedScale, styleId }) => {
      function getMaxScale(element: Element): number {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
        let fiber = fiberKey && Reflect.get(element, fiberKey);
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
        return fiber ? fiber.memoizedProps.maxFontSizeMultiplier : Infinity;
      }

      const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
      const rules = elements.map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const elementScale = Math.min(requestedScale, getMaxScale(element));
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

export async function resetTextScale(page: Page): Promise<void> {
  await page.evaluate((styleId) => document.getElementById(styleId)?.remove(), STYLE_ID);
}
