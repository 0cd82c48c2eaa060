import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon';
import { BellIcon, HeartIcon, SettingsIcon, UsersIcon, type IconComponent } from '../../ui/icons';
import { useColors } from '../../ui/theme';

const TAB_BAR_HEIGHT = 56;

function createTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'primary' : 'textSecondary'} />
    ),
  };
}

export function TabLayout(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={({ navigation }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, fontWeight: navigation.isFocused() ? '700' : '500' },
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tabs.Screen name="index" options={createTabOptions('Dashboard', HeartIcon)} />
      <Tabs.Screen name="guests" options={createTabOptions('Guests', UsersIcon)} />
      <Tabs.Screen name="reminders" options={createTabOptions('Reminders', BellIcon)} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', SettingsIcon)} />
    </Tabs>
  );
}
