import type { RootState } from '@/store/root-reducer';
import type { ClientContext } from '../context';

/** Calls `listener` whenever the selected value changes, until `context` is cancelled. */
export function observeState<Value>(
  context: ClientContext,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): void {
  let previousValue = selectValue(context.getState());
  const unsubscribe = context.subscribe(() => {
    const value = selectValue(context.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
  context.cancellation.addListener(unsubscribe);
}

/** Resolves to `true` once `predicate` holds, or to `false` after `timeoutMs` or a cancellation. */
export function waitForState(
  { getState, subscribe, cancellation }: ClientContext,
  predicate: (state: RootState) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  return new Promise((resolve) => {
    const finishWait = () => {
      clearTimeout(timer);
      unsubscribe();
      removeListener();
      resolve(predicate(getState()));
    };
    const checkState = () => {
      if (cancellation.isRequested || predicate(getState())) finishWait();
    };
    const timer = setTimeout(finishWait, timeoutMs);
    const unsubscribe = subscribe(checkState);
    const removeListener = cancellation.addListener(finishWait);
    checkState();
  });
}
