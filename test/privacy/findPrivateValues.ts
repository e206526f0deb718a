import type { LatLon } from '@/logic/geo/latLon';

export interface PrivateValues {
  /** E-mail addresses, user ids and names. */
  texts: string[];
  center: LatLon;
}

/** About a kilometre, which covers a whole track and a coordinate that is rounded to two decimals. */
const COORDINATE_TOLERANCE_DEG = 0.01;
/** The look-behind excludes the seconds of a timestamp, and the look-ahead a duration. */
const DECIMAL_PATTERN = /(?<![\d:.])\d+\.\d{2,}(?!\d|\s?ms)/g;

/** Returns each of `texts` that `log` holds, in any case or URL-encoded, and each coordinate near `center`. */
export function findPrivateValues(log: string, { texts, center }: PrivateValues): string[] {
  const lowerCaseLog = log.toLowerCase();
  const isLogged = (text: string) =>
    [text, encodeURIComponent(text)].some((form) => lowerCaseLog.includes(form.toLowerCase()));
  const isCoordinate = (decimal: string) =>
    [center.lat, center.lon].some(
      (degrees) => Math.abs(Number(decimal) - Math.abs(degrees)) <= COORDINATE_TOLERANCE_DEG,
    );
  return [...texts.filter(isLogged), ...(log.match(DECIMAL_PATTERN) ?? []).filter(isCoordinate)];
}
