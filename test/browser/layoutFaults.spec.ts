import { expect, test } from '@playwright/test';
import { findLayoutFaults } from '@test/support/browser/findLayoutFaults';

const NO_WRAP = 'white-space: nowrap';

const CASES = [
  {
    name: 'text that fits',
    html: '<div dir="auto">Top speed</div><div dir="auto">Distance</div>',
    expectedFaults: [],
  },
  {
    name: 'text that a scroll view can reveal',
    html: `<div style="width: 30px; overflow: auto hidden"><div dir="auto" style="${NO_WRAP}">Top speed</div></div>`,
    expectedFaults: [],
  },
  {
    name: 'clipped text',
    html: `<div style="width: 30px; overflow: hidden"><div dir="auto" style="${NO_WRAP}">Top speed</div></div>`,
    expectedFaults: ['"Top speed" is clipped'],
  },
  {
    name: 'truncated text',
    html: `<div dir="auto" style="width: 30px; overflow: hidden; text-overflow: ellipsis; ${NO_WRAP}">Top speed</div>`,
    expectedFaults: ['"Top speed" is truncated'],
  },
  {
    name: 'a word broken across lines',
    html: '<div dir="auto" style="width: 30px; overflow-wrap: break-word">Distance</div>',
    expectedFaults: ['"Distance" is broken across lines'],
  },
  {
    name: 'overlapping texts',
    html: '<div dir="auto" style="position: absolute">Top speed</div><div dir="auto">Distance</div>',
    expectedFaults: ['"Top speed" overlaps "Distance"'],
  },
];

for (const { name, html, expectedFaults } of CASES) {
  test(`findLayoutFaults classifies ${name}`, async ({ page }) => {
    await page.setContent(html);
    expect(await findLayoutFaults(page)).toEqual(expectedFaults);
  });
}
