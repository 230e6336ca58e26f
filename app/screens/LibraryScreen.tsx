import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../components/common/Icon';
import { MyMapsTab } from '../components/library/MyMapsTab';
import { ReceivedTab } from '../components/library/ReceivedTab';
import { useServices } from '../contexts/ServicesContext';
import type { LibraryTabs } from '../navigation/routes';
import { colors } from '../style/theme';

// The default on phones. Without it, a browser's Tab key goes through the hidden tab's buttons.
if (!screensEnabled()) enableScreens();

const Tabs = createBottomTabNavigator<LibraryTabs>();
const TAB_BAR_HEIGHT = 58;

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon name={icon} color={color} /> };
}

export function LibraryScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const unseen = useStore(
    useServices().received.store,
    ({ summaries }) => summaries.filter((map) => map.unseen).length,
  );
  return (
    <GestureHandlerRootView>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.secondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: 12 },
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
          tabBarBadgeStyle: { backgroundColor: colors.dangerText },
        }}
      >
        <Tabs.Screen name="MyMaps" component={MyMapsTab} options={tab('My maps', 'map')} />
        <Tabs.Screen
          name="Received"
          component={ReceivedTab}
          options={{ ...tab('Received', 'move-to-inbox'), tabBarBadge: unseen || undefined }}
        />
      </Tabs.Navigator>
    </GestureHandlerRootView>
  );
}
