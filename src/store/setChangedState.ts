import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/** Sets only the fields that are not shallowly equal to their current value, and notifies nobody when none is. */
export function setChangedState<State extends object>(store: StoreApi<State>, fields: Partial<State>): void {
  const state = store.getState();
  const changedEntries = Object.entries(fields).filter(
    ([name, field]) => !shallow(state[name as keyof State], field),
  );
  if (changedEntries.length > 0) store.setState(Object.fromEntries(changedEntries) as Partial<State>);
}
