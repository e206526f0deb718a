export const darkColors = {
  background: '#0D0D0B',
  surface: '#181611',
  surfaceRaised: '#241F15',
  border: 'rgba(240, 200, 90, 0.14)',
  accent: '#F5C84C',
  /** A fill behind accent text. */
  accentSoft: 'rgba(245, 200, 76, 0.1)',
  /** Chart marks that are not highlighted. */
  accentMuted: 'rgba(245, 200, 76, 0.34)',
  onAccent: '#14110A',
  textPrimary: '#F7F1E1',
  textSecondary: '#B0A489',
  positive: '#5BC48A',
  positiveSoft: 'rgba(91, 196, 138, 0.14)',
  negative: '#F0635A',
  negativeSoft: 'rgba(240, 99, 90, 0.12)',
  comparison: '#7FD0F5',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

export const lightColors: ThemeColors = {
  background: '#FAF7EF',
  surface: '#FFFFFF',
  surfaceRaised: '#F1EAD9',
  border: 'rgba(138, 100, 16, 0.22)',
  accent: '#8A6208',
  accentSoft: 'rgba(245, 200, 76, 0.18)',
  accentMuted: 'rgba(138, 98, 8, 0.32)',
  onAccent: '#FFFFFF',
  textPrimary: '#221E15',
  textSecondary: '#685C45',
  positive: '#1B7345',
  positiveSoft: 'rgba(27, 115, 69, 0.1)',
  negative: '#BC3026',
  negativeSoft: 'rgba(188, 48, 38, 0.08)',
  comparison: '#0C6E99',
  scrim: 'rgba(34, 30, 21, 0.45)',
};

/** The dark theme on the green backdrop of recaps and share cards. Its fills are translucent, so they take that hue. */
export const posterColors: ThemeColors = {
  ...darkColors,
  surface: 'rgba(247, 241, 225, 0.05)',
  surfaceRaised: 'rgba(247, 241, 225, 0.09)',
};

/** Turf and what is drawn on it look the same in both themes. */
export const turfColors = {
  turf: '#11241A',
  stripe: '#14291E',
  line: '#F7F1E1',
  lineOpacity: 0.42,
  sprint: '#EAF8FF',
  player: darkColors.accent,
  teammate: darkColors.comparison,
};

export const heatRamp = [
  '#245C40',
  '#35805A',
  '#57A868',
  '#8CC86E',
  '#C6DA70',
  '#F0D566',
  '#F7B45E',
  '#F58F62',
  '#F0735F',
];

/** Heart rate zones and speed bands, from the lowest to the highest. */
export const intensityColors = ['#7FA3C8', '#5BC48A', '#E3D667', '#F7A459', '#F0635A'];

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { picture: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const MIN_TARGET_SIZE = 44;
