import { screen } from '@testing-library/react-native';

const DATE_PATTERN = /\b(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)\w* \d+ [A-Z]\w+(?: \d{4})?/g;

/** Returns the numbers in every text and spoken label, in hidden elements too. Dates are left out. */
export function collectRenderedNumbers(): Set<number> {
  const text = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap(({ props, children }) => [props['aria-label'], props.accessibilityLabel, ...children])
    .filter((value) => typeof value === 'string')
    .join('\n')
    .replace(DATE_PATTERN, '');
  return new Set(text.match(/\d[\d,]*(?:\.\d+)?/g)?.map((digits) => Number(digits.replaceAll(',', ''))));
}
