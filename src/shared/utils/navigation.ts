import { router } from 'expo-router';

/** Closes the current screen. A screen opened by a link has no history, so it goes to the root. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
