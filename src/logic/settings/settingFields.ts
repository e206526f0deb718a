import type { z } from 'zod';
import { collapseWhitespace } from '@/logic/format/collapseWhitespace';
import { roundTo } from '@/logic/math/statistics';
import {
  BIRTH_YEAR_RANGE,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HR_RANGE,
  profileSettingsSchema,
  WEIGHT_KG_RANGE,
} from '@/logic/profile/profile';

const AGE_YEARS_RANGE = { min: 5, max: 100 };
const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/;

export type TextSettingName = 'displayName' | 'birthYear' | 'weightKg' | 'maxHrOverride';

export interface SettingField {
  /** Turns typed text into a value for `schema`. */
  convertText(text: string): string | number | null;
  schema: z.ZodType<string | number | null>;
  errorMessage: string;
}

/** Accepts a decimal point or comma. Returns null for blank text and NaN for anything else. */
function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Returns the input rules of each typed setting. A blank number clears the setting. */
export function createSettingFields(currentYear: number): Record<TextSettingName, SettingField> {
  const { shape } = profileSettingsSchema;
  const minYear = Math.max(BIRTH_YEAR_RANGE.min, currentYear - AGE_YEARS_RANGE.max);
  const maxYear = currentYear - AGE_YEARS_RANGE.min;
  return {
    displayName: {
      convertText: collapseWhitespace,
      schema: shape.displayName,
      errorMessage: `Enter a name of up to ${MAX_DISPLAY_NAME_LENGTH} characters.`,
    },
    birthYear: {
      convertText: parseDecimal,
      schema: shape.birthYear.refine((year) => year === null || (year >= minYear && year <= maxYear)),
      errorMessage: `Enter a year from ${minYear} to ${maxYear}.`,
    },
    weightKg: {
      convertText: parseDecimal,
      schema: shape.weightKg.transform((weightKg) => weightKg && roundTo(weightKg, 1)),
      errorMessage: `Enter a weight from ${WEIGHT_KG_RANGE.min} to ${WEIGHT_KG_RANGE.max} kg.`,
    },
    maxHrOverride: {
      convertText: parseDecimal,
      schema: shape.maxHrOverride,
      errorMessage: `Enter a whole number from ${MAX_HR_RANGE.min} to ${MAX_HR_RANGE.max}.`,
    },
  };
}

export function parseSettingText({ schema, convertText }: SettingField, text: string) {
  return schema.safeParse(convertText(text));
}
