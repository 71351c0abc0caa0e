import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '@Screens/Calendar/CalendarScreen';
import { InsightsScreen } from '@Screens/Insights/InsightsScreen';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { TodayScreen } from '@Screens/Today/TodayScreen';
import type { TabParamList } from '@Types/navigation';

import { TabBar } from './Components/TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
