import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DraftRecovery } from '../components/editor/DraftRecovery';
import { BadgesScreen } from '../screens/tabs/BadgesScreen';
import { HomeScreen } from '../screens/tabs/HomeScreen';
import { JournalScreen } from '../screens/tabs/JournalScreen';
import { PrepareScreen } from '../screens/tabs/PrepareScreen';
import { ProgressScreen } from '../screens/tabs/ProgressScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Prepare" component={PrepareScreen} />
        <Tab.Screen name="Journal" component={JournalScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
        <Tab.Screen name="Badges" component={BadgesScreen} />
      </Tab.Navigator>
      <DraftRecovery />
    </>
  );
}
