import { darkColors, lightColors } from './tokens';

/** The colours of ranks 1 to 3. */
export const medalColors = {
  dark: [darkColors.accent, '#C5C9D6', '#D2935F'],
  light: [lightColors.accent, '#5F6675', '#96521F'],
};

const TEAMMATE_COLORS = [
  darkColors.comparison,
  '#F58F8F',
  '#A5E08A',
  '#C9A8F5',
  '#6FE0CB',
  '#F5A3D7',
  '#E88A4F',
  '#D9DEE8',
  '#9FB0FF',
  '#C5C9B0',
];

/** Returns the colour of a teammate's marker on turf. */
export function getTeammateColor(index: number): string {
  return TEAMMATE_COLORS[index % TEAMMATE_COLORS.length];
}
