/** Ends a group of long-lived tasks and their requests together. */
export class Cancellation {
  isRequested = false;
  private readonly listeners = new Set<() => void>();

  /** Returns the function that removes `listener`. */
  addListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  cancel(): void {
    if (this.isRequested) return;
    this.isRequested = true;
    for (const listener of this.listeners) listener();
  }
}
