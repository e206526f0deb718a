import { addMonths, format } from 'date-fns';

// A month is "YYYY-MM" in the device's calendar, so that months compare as strings.

/** date-fns's `format` is too slow to run on every session of a long history. */
export function getMonth(date: Date): string {
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

export function getMonthStart(month: string): Date {
  const [year, monthNumber] = month.split('-').map(Number);
  return new Date(year, monthNumber - 1);
}

export function offsetMonth(month: string, monthCount: number): string {
  return getMonth(addMonths(getMonthStart(month), monthCount));
}

/** Returns, for example, "August". */
export function formatMonthName(month: string): string {
  return format(getMonthStart(month), 'MMMM');
}

/** Returns, for example, "August 2026". */
export function formatMonthWithYear(month: string): string {
  return format(getMonthStart(month), 'MMMM yyyy');
}

/** Returns the day on which the recap of `month` opens, for example "1 September", with a no-break space. */
export function formatRecapDay(month: string): string {
  return `1\u00A0${formatMonthName(offsetMonth(month, 1))}`;
}
