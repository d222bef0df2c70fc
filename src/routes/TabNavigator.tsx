import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSharedValue } from 'react-native-reanimated';

import { useOptionalMembership } from '../hooks/useMembership';
import { TabBarCompactContext } from '../hooks/useScreenScroll';
import { AccountScreen } from '../pages/account/AccountScreen';
import { CardsScreen } from '../pages/cards/CardsScreen';
import { DashboardScreen } from '../pages/dashboard/DashboardScreen';
import { DiscoverScreen } from '../pages/discover/DiscoverScreen';
import { HistoryScreen } from '../pages/history/HistoryScreen';
import { HomeScreen } from '../pages/home/HomeScreen';
import { ManageScreen } from '../pages/manage/ManageScreen';
import { ScanScreen } from '../pages/scan/ScanScreen';
import { VirtualCardScreen } from '../pages/virtualCard/VirtualCardScreen';
import type { TabParamList } from './paramLists';
import { FloatingTabBar } from './tabBar/FloatingTabBar';
import { TabBarFade } from './tabBar/TabBarFade';

const Tab = createBottomTabNavigator<TabParamList>();

const customerTabs = (
  <>
    <Tab.Screen name="Home" getComponent={() => HomeScreen} />
    <Tab.Screen name="VirtualCard" getComponent={() => VirtualCardScreen} />
    <Tab.Screen name="History" getComponent={() => HistoryScreen} />
    <Tab.Screen name="Discover" getComponent={() => DiscoverScreen} />
  </>
);

const staffTabs = (
  <>
    <Tab.Screen name="Dashboard" getComponent={() => DashboardScreen} />
    <Tab.Screen name="Scan" getComponent={() => ScanScreen} />
    <Tab.Screen name="Cards" getComponent={() => CardsScreen} />
    <Tab.Screen name="Manage" getComponent={() => ManageScreen} />
  </>
);

export function TabNavigator() {
  const membership = useOptionalMembership();
  const isCompact = useSharedValue(false);

  return (
    <TabBarCompactContext value={isCompact}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <>
            <TabBarFade />
            <FloatingTabBar {...props} isCompact={isCompact} />
          </>
        )}
      >
        {membership ? staffTabs : customerTabs}
        <Tab.Screen name="Account" getComponent={() => AccountScreen} />
      </Tab.Navigator>
    </TabBarCompactContext>
  );
}
