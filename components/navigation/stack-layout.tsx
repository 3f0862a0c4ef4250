import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A native stack whose screens draw their own `StackHeader`. */
export function StackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
