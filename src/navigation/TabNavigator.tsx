import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { TapGuard } from '@/components/TapGuard';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { TabParamList } from '@/core/routes';
import { usePhotoConfirmationSync } from '@/hooks/food/usePhotoConfirmations';
import { useEntitlementSync } from '@/hooks/premium/useSubmitReceipt';
import { useReminderSchedule } from '@/hooks/reminders/useReminderSchedule';
import { useReminderTaps } from '@/hooks/reminders/useReminderTaps';
import { useTimeZoneReload } from '@/hooks/useTimeZoneReload';
import { CoachScreen } from '@/screens/coach/CoachScreen';
import { CycleScreen } from '@/screens/cycle/CycleScreen';
import { FoodScreen } from '@/screens/food/FoodScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { WorkoutsScreen } from '@/screens/workouts/WorkoutsScreen';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS = {
  Today: 'home',
  Workouts: 'barbell',
  Food: 'restaurant',
  Cycle: 'moon',
  Coach: 'chatbubble-ellipses',
} as const satisfies Record<keyof TabParamList, IconName>;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The tabs stay mounted while she is signed in, so they host the app-wide effects.
  useReminderSchedule();
  useReminderTaps();
  useEntitlementSync();
  usePhotoConfirmationSync();
  useTimeZoneReload();

  return (
    <>
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarAccessibilityLabel: `${route.name} tab`,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
          tabBarIcon: ({ focused }) =>
            focused ? (
              <Icon name={TAB_ICONS[route.name]} size={24} color="primaryText" />
            ) : (
              <Icon name={`${TAB_ICONS[route.name]}-outline`} size={24} color="textSecondary" />
            ),
        })}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Workouts" component={WorkoutsScreen} />
        <Tab.Screen name="Food" component={FoodScreen} />
        <Tab.Screen name="Cycle" component={CycleScreen} />
        <Tab.Screen name="Coach" component={CoachScreen} />
      </Tab.Navigator>
      {/* A sheet's button is above the tab bar, which a screen's own guard does not cover. */}
      <TapGuard />
    </>
  );
}
