import { PortalProvider } from '@gorhom/portal';
import { once } from 'es-toolkit/function';
import { SplashScreen, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useActiveArtist } from '@/features/artists';
import { useStorageCleanup } from '@/features/drawings';
import { ImportDateSheet, ImportedPages } from '@/features/photo-import';
import { useEntitlementRefresh } from '@/features/premium';
import { useSnapshots, useStorageCheck } from '@/features/recovery';
import { useAutomaticSync } from '@/features/sync';
import { useWidgetUpdates } from '@/features/widget';
import { useServices } from '@/lib/services/context';
import { runStartupTasks } from '@/runStartupTasks';
import { ProgressSheet } from '@/shared/feedback/ProgressSheet';
import { ToastHost } from '@/shared/feedback/ToastHost';
import { useColors } from '@/shared/theme/useColors';

// No route is a native modal. Toasts and sheets therefore always draw on top, and system sheets
// are never presented from a controller that is closing.
const SLIDE_UP = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

// iOS 26 starts the back swipe anywhere by default, which competes with a screen's own swipes.
const EDGE_BACK_SWIPE = { fullScreenGestureEnabled: false };

// The navigator mounts again after an error, while saves of this process can be running.
const runStartupTasksOnce = once(runStartupTasks);

export function RootNavigator(): ReactElement | null {
  const services = useServices();
  const colors = useColors();
  const activeArtist = useActiveArtist();
  const isLoaded = activeArtist !== undefined;

  useEffect(() => void runStartupTasksOnce(services), [services]);
  useStorageCheck();
  useSnapshots();
  useEntitlementRefresh();
  useStorageCleanup();
  useAutomaticSync();
  useWidgetUpdates();

  useEffect(() => {
    if (isLoaded) SplashScreen.hide();
  }, [isLoaded]);

  if (!isLoaded) return null;

  return (
    <>
      <PortalProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Protected guard={activeArtist !== null}>
            <Stack.Screen name="index" />
            <Stack.Screen name="all" />
            <Stack.Screen
              name="look-together"
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="capture" options={SLIDE_UP} />
            <Stack.Screen name="drawings/[id]/index" options={EDGE_BACK_SWIPE} />
            <Stack.Screen name="drawings/[id]/crop" options={SLIDE_UP} />
            <Stack.Screen name="artists/new" options={SLIDE_UP} />
            <Stack.Screen name="artists/[id]" options={SLIDE_UP} />
            <Stack.Screen name="year-in-review" />
            <Stack.Screen name="album" options={EDGE_BACK_SWIPE} />
            <Stack.Screen name="recently-deleted" />
            <Stack.Screen name="settings" />
          </Stack.Protected>
          <Stack.Protected guard={activeArtist === null}>
            <Stack.Screen name="setup" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Screen name="paywall" options={SLIDE_UP} />
          <Stack.Screen name="privacy" />
        </Stack>
        <ProgressSheet Results={ImportedPages} />
        <ImportDateSheet />
      </PortalProvider>
      <ToastHost />
    </>
  );
}
