import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { runScript } from '@dev/backend/childProcesses';
import { findChromium } from '@dev/backend/prerequisites';

const HIDE_BACKGROUND = '#background { display: none }';
const WHITE_LINES_ONLY = `${HIDE_BACKGROUND} #heatmap { display: none } #lines { stroke: white }`;
/** Android shows only the middle two thirds of an adaptive icon. */
const SCALE_TO_SAFE_ZONE = 'svg { scale: 0.68 }';

const ICONS = [
  { name: 'icon', sizePx: 1024, css: '' },
  { name: 'splash-icon', sizePx: 1024, css: HIDE_BACKGROUND },
  { name: 'adaptive-icon', sizePx: 1024, css: `${HIDE_BACKGROUND} ${SCALE_TO_SAFE_ZONE}` },
  { name: 'monochrome-icon', sizePx: 1024, css: `${WHITE_LINES_ONLY} ${SCALE_TO_SAFE_ZONE}` },
  {
    name: 'notification-icon',
    sizePx: 96,
    css: `${WHITE_LINES_ONLY} #lines { stroke-width: 52 } svg { scale: 1.25 }`,
  },
];

/** Renders each PNG in assets/ from assets/icon.svg. */
runScript(async () => {
  const svgDocument = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, sizePx, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } svg { display: block; width: 100vw; height: 100vh } ${css}</style>${svgDocument}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: css.includes(HIDE_BACKGROUND) });
  }
  await browser.close();
});
