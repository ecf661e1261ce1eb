import { router } from 'expo-router';

/** A link can open a route with no screen under it. */
export function leaveScreen(fallbackPath: '/' | '/setup'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}
