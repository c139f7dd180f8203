import { router } from 'expo-router';

/** A screen opened by a deep link has no screen beneath it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
