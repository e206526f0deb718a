export const FULL_GAME_NAME = 'Full game';
/** Indexed by period. */
export const HALF_NAMES = ['1st half', '2nd half'];
