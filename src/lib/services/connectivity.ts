export interface Connectivity {
  /** Resolves to whether the device has a network route. It contacts no server. */
  isOnline(): Promise<boolean>;
  /** Calls `listener` when the network changes. Returns the function that unsubscribes it. */
  subscribeToChanges(listener: () => void): () => void;
}
