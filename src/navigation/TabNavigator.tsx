import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, startTransition, useEffect, useState } from 'react';
import { DraftRecovery } from '../components/editor/DraftRecovery';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { BadgesScreen } from '../screens/tabs/BadgesScreen';
import { HomeScreen } from '../screens/tabs/HomeScreen';
import { JournalScreen } from '../screens/tabs/JournalScreen';
import { PrepareScreen } from '../screens/tabs/PrepareScreen';
import { ProgressScreen } from '../screens/tabs/ProgressScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_COUNT = 5;
const PRELOAD_INTERVAL_MS = 300;

/** Counts up after launch, so that each tab renders after Home and before its first visit. */
function usePreloadedTabCount(): number {
  const [tabCount, setTabCount] = useState(1);
  useEffect(() => {
    if (tabCount === TAB_COUNT) return undefined;
    const timeout = setTimeout(
      () => startTransition(() => setTabCount(tabCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [tabCount]);
  return tabCount;
}

export function TabNavigator(): ReactElement {
  const preloadedTabCount = usePreloadedTabCount();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        // A preloaded tab that throws must not take the other tabs with it.
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen
          name="Prepare"
          component={PrepareScreen}
          options={{ lazy: preloadedTabCount < 2 }}
        />
        <Tab.Screen
          name="Journal"
          component={JournalScreen}
          options={{ lazy: preloadedTabCount < 3 }}
        />
        <Tab.Screen
          name="Progress"
          component={ProgressScreen}
          options={{ lazy: preloadedTabCount < 4 }}
        />
        <Tab.Screen
          name="Badges"
          component={BadgesScreen}
          options={{ lazy: preloadedTabCount < 5 }}
        />
      </Tab.Navigator>
      <DraftRecovery />
    </>
  );
}
