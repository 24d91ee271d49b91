import type { RootState } from '@/store/root-reducer';
import type { ClientContext } from '../context';

/** Calls `listener` whenever the selected value changes, until `context.signal` is aborted. */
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
  context.signal.addEventListener('abort', unsubscribe);
}

/** Resolves to `true` once `predicate` holds, or to `false` after `timeoutMs` or an abort. */
export function waitForState(
  { getState, subscribe, signal }: ClientContext,
  predicate: (state: RootState) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  return new Promise((resolve) => {
    const finishWait = () => {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', finishWait);
      resolve(predicate(getState()));
    };
    const checkState = () => {
      if (signal.aborted || predicate(getState())) finishWait();
    };
    const timer = setTimeout(finishWait, timeoutMs);
    const unsubscribe = subscribe(checkState);
    signal.addEventListener('abort', finishWait);
    checkState();
  });
}
