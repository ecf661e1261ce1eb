/**
 * In a browser, expo-router wraps each sheet and modal route in a dialog whose title is empty. This
 * gives the dialog the route's own heading, which a phone's screen reader finds by itself.
 */
export function labelRouteDialogs(): void {
  new MutationObserver(() => {
    document.querySelectorAll('[data-vaul-drawer]').forEach((dialog) => {
      const heading = dialog.querySelector('[role="heading"]')?.textContent;
      dialog.setAttribute('aria-label', heading ?? 'Dialog');
    });
  }).observe(document.body, { childList: true, subtree: true });
}
