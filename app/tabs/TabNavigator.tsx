import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Blend from 'lucide-react-native/icons/blend';
import Globe from 'lucide-react-native/icons/globe';
import Haze from 'lucide-react-native/icons/haze';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppHeader } from '@/components/AppHeader';
import { TabBarItem } from '@/components/TabBarItem';
import { useRecordOpenRoom } from '@/hooks/twin/useRecordOpenRoom';
import { useTwinBadgeCount } from '@/hooks/twin/useTwinBadgeCount';
import { useTwinConnection } from '@/hooks/twin/useTwinConnection';
import { colors, spacing } from '@/theme';
import type { TabParamList } from '@/types/navigation';

import { AtlasScreen } from './AtlasScreen';
import { DecideScreen } from './DecideScreen';
import { MyViewScreen } from './MyViewScreen';
import { TwinScreen } from './TwinScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'MyView', label: 'My View', icon: Haze },
  { name: 'Decide', label: 'Decide', icon: Scale },
  { name: 'Atlas', label: 'Atlas', icon: Globe },
  { name: 'Twin', label: 'Twin', icon: Blend },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const twinBadgeCount = useTwinBadgeCount();

  function openTab(name: keyof TabParamList, index: number): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name, state.routes[index]?.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.tabBar, { paddingBottom: Math.max(insets.bottom, spacing.extraSmall) }]}
    >
      {TABS.map(({ name, label, icon }, index) => (
        <TabBarItem
          key={name}
          label={label}
          icon={icon}
          isSelected={state.index === index}
          badgeCount={name === 'Twin' ? twinBadgeCount : 0}
          onPress={() => openTab(name, index)}
        />
      ))}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  // The tabs stay mounted below every other screen, so the connection serves those too.
  useTwinConnection();
  useRecordOpenRoom();

  return (
    <>
      <AppHeader />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        <Tab.Screen name="MyView" component={MyViewScreen} />
        <Tab.Screen name="Decide" component={DecideScreen} />
        <Tab.Screen name="Atlas" component={AtlasScreen} />
        <Tab.Screen name="Twin" component={TwinScreen} />
      </Tab.Navigator>
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
});
