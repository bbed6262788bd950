export interface NetworkMonitor {
  /** Reports the current connectivity and each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
