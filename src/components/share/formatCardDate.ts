import { format } from 'date-fns';

/** Returns, for example, "6 Sep 2026". */
export function formatCardDate(startedAt: string): string {
  return format(startedAt, 'd MMM yyyy');
}
