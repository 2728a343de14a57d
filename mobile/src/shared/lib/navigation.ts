import { type Href, router } from 'expo-router';

/** Opens the map when there is no screen to return to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs, and selects the tab at `href`. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
