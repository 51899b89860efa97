import { router, type Href } from 'expo-router';

/** A screen opened by its address has nothing behind it, and goes to its parent instead. */
export function goBack(parent: Href) {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
