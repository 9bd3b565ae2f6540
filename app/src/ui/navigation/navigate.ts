import { type Href, router } from 'expo-router';
import { use } from 'react';

import { PlacementContext } from './placement';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes the screens above the tabs. Navigating would stack a second set of tabs on them. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Returns a function that opens a detail screen. From a tab, it replaces the side panel's content. */
export function useOpenDetail(): (href: Href) => void {
  const { isTab } = use(PlacementContext);
  return isTab ? replaceDetail : pushDetail;
}

function pushDetail(href: Href): void {
  router.push(href);
}

function replaceDetail(href: Href): void {
  if (router.canDismiss()) router.replace(href);
  else router.push(href);
}
