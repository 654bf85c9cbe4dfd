import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountScreen } from '../features/account/AccountScreen.tsx';
import { useNotificationSchedule } from '../features/notifications/useNotificationSchedule.ts';
import { useNotificationTaps } from '../features/notifications/useNotificationTaps.ts';
import { PracticeScreen } from '../features/practice/PracticeScreen.tsx';
import { ProgressScreen } from '../features/progress/ProgressScreen.tsx';
import { Icon } from '../ui/Icon.tsx';
import { fontFamilies, spacing, useTheme } from '../ui/theme.ts';
import type { TabParamList } from './routes.ts';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'primary' : 'textMuted'} size={22} />,
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useNotificationSchedule();
  useNotificationTaps();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fontFamilies.semibold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      <Tab.Screen name="Practice" component={PracticeScreen} options={createTabOptions(MessagesSquare)} />
      <Tab.Screen name="Progress" component={ProgressScreen} options={createTabOptions(TrendingUp)} />
      <Tab.Screen name="Account" component={AccountScreen} options={createTabOptions(CircleUser)} />
    </Tab.Navigator>
  );
}
