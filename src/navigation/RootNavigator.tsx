import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { useWarmupSummaryRedirect } from '../hooks/useWarmupSummaryRedirect';
import { useWarmupTicker } from '../hooks/useWarmupTicker';
import { AboutScreen } from '../screens/stack/AboutScreen';
import { FocusSessionScreen } from '../screens/stack/FocusSessionScreen';
import { FocusSetupScreen } from '../screens/stack/FocusSetupScreen';
import { HowItWorksScreen } from '../screens/stack/HowItWorksScreen';
import { JournalEditorScreen } from '../screens/stack/JournalEditorScreen';
import { MatchScreen } from '../screens/stack/MatchScreen';
import { PenaltyScreen } from '../screens/stack/PenaltyScreen';
import { PlanEditorScreen } from '../screens/stack/PlanEditorScreen';
import { ScoreGuideScreen } from '../screens/stack/ScoreGuideScreen';
import { SettingsScreen } from '../screens/stack/SettingsScreen';
import { WarmupPickerScreen } from '../screens/stack/WarmupPickerScreen';
import { WarmupTimerScreen } from '../screens/stack/WarmupTimerScreen';
import { colors } from '../theme/colors';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screenBackground },
};

/** Separate from the navigators, so that a change to the run does not re-render them. */
function WarmupEffects(): null {
  useWarmupTicker();
  useWarmupSummaryRedirect();
  return null;
}

function TabsScreen(): ReactElement {
  return (
    <>
      <TabNavigator />
      <WarmupEffects />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReduceMotion();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="Match" component={MatchScreen} />
        <Stack.Screen name="WarmupPicker" component={WarmupPickerScreen} />
        <Stack.Screen name="FocusSetup" component={FocusSetupScreen} />
        {/* From iOS 26 a swipe anywhere goes back, which would compete with the sliders. */}
        <Stack.Screen
          name="Penalty"
          component={PenaltyScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="HowItWorks" component={HowItWorksScreen} />
        <Stack.Screen name="ScoreGuide" component={ScoreGuideScreen} />
        {/*
          These look like modals but stay in the stack. Under a native modal, iOS cannot pop the
          screen below in the same transition, nor present a sheet while the modal is dismissed.
        */}
        <Stack.Group
          screenOptions={{
            gestureEnabled: false,
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          }}
        >
          <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
          <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
          <Stack.Screen name="WarmupTimer" component={WarmupTimerScreen} />
          <Stack.Screen name="FocusSession" component={FocusSessionScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
