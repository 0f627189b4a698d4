import { router } from "expo-router";

/** A screen opened by a link has no previous screen, so it goes to the project list. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
