import type { BoundaryName } from '@/logic/timeline/timeline';
import type { ColorName } from '@/theme/tokens';

/** Returns the colour that a boundary has in both the graph and its stepper. */
export function getBoundaryColor(name: BoundaryName): ColorName {
  return name === 'start' || name === 'end' ? 'textPrimary' : 'comparison';
}
