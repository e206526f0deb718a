import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from '@/theme/tokens';

const STANDARD_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 568 };
const FULL_LENGTH_SIZE = { width: 390, height: 1700 };
const LARGE_TEXT_SCALE = 1.3;
const ANIMATION_DURATION_MS = 350;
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

/** react-native-web ignores the system's text size, so each text node is zoomed instead. */
async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((zoom) => {
    document.querySelectorAll<HTMLElement>('[dir=auto]').forEach((element) => {
      element.style.zoom = zoom === 1 ? '' : String(zoom);
    });
  }, scale);
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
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
  await setTextScale(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, `${name}.320-large-text`);
  await setTextScale(page, 1);
  await page.setViewportSize(FULL_LENGTH_SIZE);
  await saveScreenshot(page, `${name}.390-full-length`);
  await page.setViewportSize(STANDARD_SIZE);
}

/**
 * Checks the labels, roles, contrast and target sizes of what `page` shows, in both themes.
 * With SAVE_SCREENSHOTS set, it also saves `screenshots/<name>.<variant>.png`.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  if (process.env.SAVE_SCREENSHOTS) await saveScreenshots(page, name);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(() => findAccessibilityViolations(page), { message: `${name}, ${colorScheme}`, timeout: 15_000 })
      .toEqual([]);
  }
  expect(await findSmallTargets(page), `targets under ${MIN_TARGET_SIZE} pt in ${name}`).toEqual([]);
}
