import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const BIRTH_YEAR_RANGE = { min: 1920, max: 2100 };
export const WEIGHT_KG_RANGE = { min: 25, max: 250 };
export const MAX_HR_RANGE = { min: 120, max: 230 };

/** The fields of `users/{uid}` that the owner writes. `displayName` is null until onboarding sets it. */
export const profileSettingsSchema = z.object({
  displayName: z.string().min(1).max(MAX_DISPLAY_NAME_LENGTH).nullable(),
  birthYear: z.int().min(BIRTH_YEAR_RANGE.min).max(BIRTH_YEAR_RANGE.max).nullable(),
  weightKg: z.number().min(WEIGHT_KG_RANGE.min).max(WEIGHT_KG_RANGE.max).nullable(),
  maxHrOverride: z.int().min(MAX_HR_RANGE.min).max(MAX_HR_RANGE.max).nullable(),
  units: z.enum(['km', 'mi']),
  timeZone: z.string().min(1).max(64),
});

export const profileSchema = profileSettingsSchema.extend({
  createdAt: z.iso.datetime(),
  isPro: z.boolean(),
  proExpiresAt: z.iso.datetime().nullable(),
  freeSessionUsed: z.boolean(),
});

export type ProfileSettings = z.infer<typeof profileSettingsSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Units = Profile['units'];

export function createDefaultProfile(timeZone: string, createdAt: string): Profile {
  return {
    displayName: null,
    birthYear: null,
    weightKg: null,
    maxHrOverride: null,
    units: 'km',
    timeZone,
    createdAt,
    isPro: false,
    proExpiresAt: null,
    freeSessionUsed: false,
  };
}
