export interface NetworkMonitor {
  /** True unless the device is known to have no connection. */
  isOnline: () => boolean;
  /** Calls `listener` on each change. Returns the function that removes it. */
  addListener: (listener: (isOnline: boolean) => void) => () => void;
}
