export interface NetworkMonitor {
  /** Calls `onChange` with the current state and with each change. Returns the unsubscribe function. */
  watchConnection(onChange: (isConnected: boolean) => void): () => void;
}
