import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreviewedRollCallCount } from '@/features/roll-call-review/use-unreviewed-roll-call-count';

import { TabButton } from './TabButton';

const TABS = [
  { routeName: 'Today', labelKey: 'tabs.today', icon: 'today' },
  { routeName: 'Reports', labelKey: 'tabs.reports', icon: 'document-text' },
  { routeName: 'LiveMap', labelKey: 'tabs.liveMap', icon: 'map' },
  { routeName: 'Company', labelKey: 'tabs.company', icon: 'business' },
  { routeName: 'Settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const unreviewedCount = useUnreviewedRollCallCount();
  const selectedRouteName = state.routes[state.index]?.name;
  const availableTabs = TABS.filter(({ routeName }) => state.routeNames.includes(routeName));
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {availableTabs.map(({ routeName, labelKey, icon }, index) => (
        <TabButton
          key={routeName}
          label={t(labelKey)}
          icon={`${icon}-outline`}
          selectedIcon={icon}
          selected={routeName === selectedRouteName}
          index={index}
          tabCount={availableTabs.length}
          badgeCount={routeName === 'Reports' ? unreviewedCount : 0}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
}
