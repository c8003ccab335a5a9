import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { RestWhileHidden } from '../src/components/sync/RestWhileHidden';
import { t } from '../src/i18n';
import { Column, TabBar, type IconName } from '../src/ui';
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

/** In a browser the other tabs would lie behind the chosen one, still within the keyboard's reach. */
function TabScene({ children }: { children: ReactElement }): ReactElement {
  const { key } = useRoute();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return (
    <Column fill style={!chosen && Platform.OS === 'web' && { display: 'none' }}>
      <RestWhileHidden>{children}</RestWhileHidden>
    </Column>
  );
}

const screenLayout = ({ children }: { children: ReactElement }) => <TabScene>{children}</TabScene>;

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({ headerShown: false, title: t.sync.pages[route.name] })}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tab.Screen name="Lists" getComponent={() => ListsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
