import { router, type Href } from 'expo-router';

/** Closes the pushed screens first, since navigating from one would stack a second tab bar. */
export function goToTab(href: Href) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}
