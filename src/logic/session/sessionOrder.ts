import type { Session } from './session';

type OrderedSession = Pick<Session, 'id' | 'startedAt'>;

/** UTC ISO times order as text, which is much faster than parsing them. The id breaks a tie. */
export function compareNewestFirst(first: OrderedSession, second: OrderedSession): number {
  if (first.startedAt !== second.startedAt) return first.startedAt < second.startedAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}
