import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The navigator of a route group that the signed-in layout opens to one role. */
export function RoleLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
