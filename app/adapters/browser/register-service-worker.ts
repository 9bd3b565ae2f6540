export function registerServiceWorker(): void {
  // Missing on plain HTTP, and in some private windows.
  if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/service-worker.js');
}
