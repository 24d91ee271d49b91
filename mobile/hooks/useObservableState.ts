import { useSyncExternalStore } from 'react';
import type { ObservableState } from '@/services/observable-state';

/** Renders again only when the result of `selector` changes identity. */
export function useObservableState<State, Value>(
  source: ObservableState<State>,
  selector: (state: State) => Value,
): Value {
  return useSyncExternalStore(source.subscribe, () => selector(source.getState()));
}
