/** The four tabs. The app opens on the one last used. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import OverviewScreen from '@/app/overview/OverviewScreen';
import PeopleScreen from '@/app/people/PeopleScreen';
import ProgressScreen from '@/app/progress/ProgressScreen';
import StoresScreen from '@/app/stores/StoresScreen';
import { TabDataProvider, useRepository } from '@/context/GiftDataContext';

import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const repository = useRepository();
  const [initialTab] = useState(() => repository.getUiState('lastTab') ?? 'People');

  function rememberTab(name) {
    // A failure only means that the next launch opens another tab.
    repository.saveUiState('lastTab', name).catch(() => {});
  }

  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabDataProvider routeKey={route.key}>{children}</TabDataProvider>
      )}
      screenListeners={({ route }) => ({ focus: () => rememberTab(route.name) })}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Stores" component={StoresScreen} />
      <Tab.Screen name="Overview" component={OverviewScreen} />
    </Tab.Navigator>
  );
}
