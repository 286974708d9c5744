import { router, type Href } from 'expo-router';

// The router ignores a move to a stage that the teacher has not reached.
let home: Href = '/';

export function setHome(href: Href): void {
  home = href;
}

export function goHome(): void {
  router.replace(home);
}

/** A screen opened from a link has nothing behind it, so it leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}
