import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CompanyScreen } from '@/features/company/CompanyScreen';
import { LiveMapScreen } from '@/features/live-map/LiveMapScreen';
import { ReportListScreen } from '@/features/reports/ReportListScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TodayScreen } from '@/features/today/TodayScreen';
import { useMembership } from '@/services/session-hooks';

import { TabBar } from './TabBar';

function useIsManager(): boolean {
  return useMembership().member.role === 'manager';
}

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Today: TodayScreen,
    Reports: ReportListScreen,
    LiveMap: { if: useIsManager, screen: LiveMapScreen },
    Company: { if: useIsManager, screen: CompanyScreen },
    Settings: SettingsScreen,
  },
});
