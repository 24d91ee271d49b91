/** State that lives outside React and changes too often, or is too transient, for the store. */
export class ObservableState<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  getState(): State {
    return this.state;
  }

  updateState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
