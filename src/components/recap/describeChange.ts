import { formatStatValue } from '@/components/share/posterStatValue';
import { formatInteger } from '@/logic/format/measurement';
import type { StatComparison } from '@/logic/recap/recapStats';

/** `text` is, for example, "Up 4% from 7.6 km". It has no percentage when `changePercent` is null or 0. */
export function describeChange({ current, previous, changePercent }: StatComparison) {
  const previousValue = formatStatValue(previous);
  if (current.value === previous.value) return { text: `Level with ${previousValue}`, isIncrease: false };
  const isIncrease = current.rawValue > previous.rawValue;
  const percentText = changePercent ? ` ${formatInteger(Math.abs(changePercent))}%` : '';
  return { text: `${isIncrease ? 'Up' : 'Down'}${percentText} from ${previousValue}`, isIncrease };
}
