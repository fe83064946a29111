import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AppContext } from './context/AppContext';
import { ReduceMotionProvider } from './context/ReduceMotionContext';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { useAppState } from './hooks/useAppStore';
import { useToastQueue } from './hooks/useToastQueue';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { createAppStore } from './store/createAppStore';
import { colors } from './theme/colors';
import { FONT_ASSETS } from './theme/fontAssets';

/** Separate from `AppContent`, so that a toast does not re-render the navigator. */
function AppEffects(): null {
  useAppLifecycle();
  useToastQueue();
  return null;
}

function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isHydrated = useAppState((state) => state.isHydrated);
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [context] = useState(() => ({ services, ...createAppStore(services) }));
  return (
    <AppContext value={context}>
      <AppEffects />
      <StatusBar style="light" />
      <SafeAreaProvider style={styles.root}>
        <ReduceMotionProvider>
          <AppContent />
        </ReduceMotionProvider>
      </SafeAreaProvider>
    </AppContext>
  );
}

const styles = StyleSheet.create({ root: { backgroundColor: colors.screenBackground } });
