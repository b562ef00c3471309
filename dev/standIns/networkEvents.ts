/** NetInfo listens only to `navigator.connection`, which headless Chromium never notifies. */
export function forwardNetworkEvents(): void {
  const connection = 'connection' in navigator ? navigator.connection : undefined;
  if (connection instanceof EventTarget) {
    const dispatchChange = (): boolean => connection.dispatchEvent(new Event('change'));
    window.addEventListener('online', dispatchChange);
    window.addEventListener('offline', dispatchChange);
  }
}
