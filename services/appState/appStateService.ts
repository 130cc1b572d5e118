/** `inactive` is iOS only: the app switcher, or a system prompt above the app. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  /** Calls `listener` on every change. Returns the unsubscribe function. */
  subscribe(listener: (status: AppStatus) => void): () => void;
  /** Calls `callback` once pending rendering has finished. Returns the cancel function. */
  runWhenIdle(callback: () => void): () => void;
}
