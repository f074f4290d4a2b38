export interface NetworkMonitor {
  /** Reports the current state and each change. Returns a function that removes `listener`. */
  addListener: (listener: (isOnline: boolean) => void) => () => void;
}
