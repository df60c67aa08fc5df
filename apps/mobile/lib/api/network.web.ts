export function watchNetwork(changed: (connected: boolean) => void): void {
  const report = (): void => changed(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
}
