export type LifecycleState = "active" | "inactive" | "background"

export interface AppLifecycle {
  getState(): LifecycleState
  /** Returns the function that unsubscribes. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void
}
