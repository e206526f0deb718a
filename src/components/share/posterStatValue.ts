export interface PosterStatValue {
  label: string;
  value: string;
  unit?: string;
}

export function formatStatValue({ value, unit }: Omit<PosterStatValue, 'label'>): string {
  return unit === undefined ? value : `${value} ${unit}`;
}
