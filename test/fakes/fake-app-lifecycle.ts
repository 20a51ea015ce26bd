import type { AppLifecycle, LifecycleState } from "@/device/app-lifecycle"

export class FakeAppLifecycle implements AppLifecycle {
  private state: LifecycleState = "active"
  private readonly listeners = new Set<(state: LifecycleState) => void>()

  getState(): LifecycleState {
    return this.state
  }

  subscribeToState(listener: (state: LifecycleState) => void): () => void {
    this.listeners.add(listener)
    return () => {
      this.listeners.delete(listener)
    }
  }

  setState(state: LifecycleState): void {
    this.state = state
    for (const listener of this.listeners) listener(state)
  }
}
