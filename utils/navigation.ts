import { router } from 'expo-router';

/** A screen that a link opened on a cold start has nothing behind it, and goes home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
