import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/overlay/MenuSheet';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { useMembership } from '@/services/session-hooks';
import { useSynchronizeOnFocus } from '@/services/use-synchronize-on-focus';

import { InspectionItemsTab } from './InspectionItemsTab';
import { InviteCodeCard } from './InviteCodeCard';
import { MembersTab } from './MembersTab';
import { SetupGuide } from './SetupGuide';
import { VehiclesTab } from './VehiclesTab';

const TAB_NAMES = ['members', 'vehicles', 'items'] as const;
const TAB_COMPONENTS = { members: MembersTab, vehicles: VehiclesTab, items: InspectionItemsTab };

function SettingsMenuSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('company');
  const navigation = useNavigation();

  return (
    <MenuSheet
      title={t('settings')}
      onClose={onClose}
      items={[
        {
          label: t('profile.title'),
          description: t('profile.summary'),
          icon: 'business-outline',
          onPress: () => navigation.navigate('CompanyProfile'),
        },
        {
          label: t('limits.title'),
          description: t('limits.summary'),
          icon: 'time-outline',
          onPress: () => navigation.navigate('HourLimits'),
        },
      ]}
    />
  );
}

export function CompanyScreen(): ReactNode {
  const { t } = useTranslation('company');
  const { company } = useMembership();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('members');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const SelectedTab = TAB_COMPONENTS[tabName];
  const tabs = TAB_NAMES.map((value) => ({ value, label: t(`${value}.title`) }));

  // Other phones change which vehicles are in use or have defects.
  useSynchronizeOnFocus();

  return (
    <Screen>
      <TabHeader
        title={company.name}
        trailing={
          <View className="-mr-3">
            <IconButton icon="settings-outline" label={t('settings')} onPress={() => setIsMenuOpen(true)} />
          </View>
        }
      />
      <SelectedTab
        header={
          <>
            <View className="gap-3 px-4 pb-2 pt-4">
              <SetupGuide />
              <InviteCodeCard />
            </View>
            <UnderlineTabs tabs={tabs} value={tabName} onChange={setTabName} />
          </>
        }
      />
      {isMenuOpen && <SettingsMenuSheet onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
