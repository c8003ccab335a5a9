import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { RestWhileHidden } from '../src/components/sync/RestWhileHidden';
import { t } from '../src/i18n';
import { TabBar, type IconName } from '../src/ui';
import type { TabParams } from './routes';
import { CalendarScreen } from './tabs/CalendarScreen';
import { ListsScreen } from './tabs/ListsScreen';
import { SettingsScreen } from './tabs/SettingsScreen';
import { TodayScreen } from './tabs/TodayScreen';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, IconName> = {
  Today: 'weather-sunny',
  Calendar: 'calendar-month-outline',
  Lists: 'folder-outline',
  Settings: 'cog-outline',
};

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} icons={ICONS} />;

const screenLayout = ({ children }: { children: ReactElement }) => (
  <RestWhileHidden>{children}</RestWhileHidden>
);

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({ headerShown: false, title: t.sync.pages[route.name] })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
