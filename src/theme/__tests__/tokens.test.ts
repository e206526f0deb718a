import { darkColors, lightColors } from '../tokens';

const TEXT_COLOR_NAMES = ['textPrimary', 'textSecondary', 'accent', 'positive', 'negative', 'comparison'];
const BACKGROUND_COLOR_NAMES = ['background', 'surface', 'surfaceRaised'];
const WCAG_AA_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const [low, high] = [firstColor, secondColor].map(getLuminance).sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_scheme, colors) => {
  test.each(TEXT_COLOR_NAMES)('%s meets WCAG AA on every background', (textName) => {
    const contrasts = BACKGROUND_COLOR_NAMES.map((name) => getContrast(colors[textName], colors[name]));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });

  test('onAccent meets WCAG AA on accent', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});
