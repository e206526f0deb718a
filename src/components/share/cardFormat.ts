export const CARD_WIDTH_UNITS = 360;

export const CARD_SIZES_PX = {
  square: { width: 1080, height: 1080 },
  story: { width: 1080, height: 1920 },
};

export type CardFormat = keyof typeof CARD_SIZES_PX;

export function getCardAspectRatio(format: CardFormat): number {
  return CARD_SIZES_PX[format].width / CARD_SIZES_PX[format].height;
}
