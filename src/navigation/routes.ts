import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { BadgeId } from '../domain/badges';
import type { FocusMode } from '../domain/focus';
import type { RoutineId } from '../domain/warmupRoutines';

export type TabParamList = {
  Home: undefined;
  Prepare: undefined;
  Journal: undefined;
  Progress: undefined;
  /** `badgeId` opens that badge's detail sheet. */
  Badges: { badgeId: BadgeId } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Match: { planId: string };
  /** With no parameter, a new plan. `draftId` restores unsaved form values. */
  PlanEditor: { planId?: string; duplicateOfPlanId?: string; draftId?: string } | undefined;
  /** With no parameter, a new entry. `planId` starts a new entry for that match. */
  JournalEditor: { entryId?: string; planId?: string; draftId?: string } | undefined;
  WarmupPicker: { planId: string } | undefined;
  /** Shows the run in progress. If there is none, starts `routineId`. */
  WarmupTimer: { routineId: RoutineId; planId?: string } | undefined;
  FocusSetup: { planId: string } | undefined;
  FocusSession: { mode: FocusMode; cue: string; planId?: string };
  Penalty: undefined;
  Settings: undefined;
  About: undefined;
  HowItWorks: undefined;
  ScoreGuide: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type StackScreenProps<Name extends keyof RootStackParamList> = {
  navigation: RootNavigation;
  route: RouteProp<RootStackParamList, Name>;
};
