import { Stack } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppProviders } from "../src/components/app/AppProviders";
import { FORM_OPTIONS, SHEET_OPTIONS, STACK_OPTIONS } from "../src/components/app/screenOptions";

export { ErrorScreen as ErrorBoundary } from "../src/components/app/ErrorScreen";

export const unstable_settings = { anchor: "(tabs)" };

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="projects/new" options={FORM_OPTIONS} />
        {/* Without a presentation of its own, a route that follows a modal becomes modal. */}
        <Stack.Screen name="projects/[projectId]" options={{ presentation: "card" }} />
        <Stack.Screen name="export/[projectId]" options={SHEET_OPTIONS} />
        <Stack.Screen name="import" options={SHEET_OPTIONS} />
        <Stack.Screen name="backup" options={SHEET_OPTIONS} />
      </Stack>
    </AppProviders>
  );
}
