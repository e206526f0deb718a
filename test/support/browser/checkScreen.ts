import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { findLayoutFaults } from './findLayoutFaults';
import { applyTextScale, resetTextScale } from './textScale';

export const STANDARD_SIZE = { width: 390, height: 844 };
export const SMALL_SIZE = { width: 320, height: 568 };
const FULL_LENGTH_SIZE = { width: 390, height: 1700 };
const LARGE_TEXT_SCALE = 1.3;
const RELAYOUT_DURATION_MS = 200;
const MOTION_SAMPLE_DURATION_MS = 100;
const DEV_HANDLE_SELECTOR = '[data-testid="dev-panel-handle"]';

/** These rules concern keyboard focus in a web page, which a phone does not have. */
const WEB_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable', 'document-title'];

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ minSize, ignoredSelector }) =>
      [
        ...document.querySelectorAll<HTMLElement>(
          'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]',
        ),
      ]
        .filter((element) => element.checkVisibility() && !element.matches(ignoredSelector))
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.outerHTML),
    { minSize: MIN_TARGET_SIZE, ignoredSelector: DEV_HANDLE_SELECTOR },
  );
}

/** Lists the elements that move or fade during `MOTION_SAMPLE_DURATION_MS`. A spinner is exempt, as on a phone. */
function findAnimatedElements(page: Page): Promise<string[]> {
  return page.evaluate(async (durationMs) => {
    const elements = new Set<Element>();
    const observer = new MutationObserver((records) =>
      records.forEach((record) => elements.add(record.target as Element)),
    );
    observer.observe(document.body, { subtree: true, attributeFilter: ['style', 'd', 'transform'] });
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    observer.disconnect();
    return [...elements].map((element) => element.outerHTML.slice(0, 200));
  }, MOTION_SAMPLE_DURATION_MS);
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    style: `${DEV_HANDLE_SELECTOR} { display: none }`,
  });
}

async function saveScreenshots(page: Page, name: string): Promise<void> {
  for (const size of [STANDARD_SIZE, SMALL_SIZE]) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${size.width}-${colorScheme}`);
    }
  }
  await applyTextScale(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, `${name}.320-large-text`);
  await resetTextScale(page);
  await page.setViewportSize(FULL_LENGTH_SIZE);
  await saveScreenshot(page, `${name}.390-full-length`);
  await page.setViewportSize(STANDARD_SIZE);
}

/** Polls `findFaults`, as the screen may still be rendering. A fault fails the test without ending it. */
async function expectNoFaults(message: string, findFaults: () => Promise<string[]>): Promise<void> {
  await expect.configure({ soft: true }).poll(findFaults, { message, timeout: 10_000 }).toEqual([]);
}

async function checkLargeTextLayout(page: Page, name: string): Promise<void> {
  await page.setViewportSize(SMALL_SIZE);
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  await expectNoFaults(`${name}: layout`, async () => {
    await applyTextScale(page, LARGE_TEXT_SCALE);
    return findLayoutFaults(page);
  });
  await resetTextScale(page);
  await page.setViewportSize(STANDARD_SIZE);
}

/**
 * Checks what `page` shows: labels, roles and contrast in both themes, target sizes, that nothing moves under reduced
 * motion, and the layout at 320 pt with 130 % text. With SAVE_SCREENSHOTS set, it also saves
 * `screenshots/<name>.<variant>.png`.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  if (process.env.SAVE_SCREENSHOTS) await saveScreenshots(page, name);
  await checkLargeTextLayout(page, name);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectNoFaults(`${name}: ${colorScheme} theme`, () => findAccessibilityViolations(page));
  }
  await expectNoFaults(`${name}: targets under ${MIN_TARGET_SIZE} pt`, () => findSmallTargets(page));
  await expectNoFaults(`${name}: motion`, () => findAnimatedElements(page));
}
