import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { showErrorToast } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionBand } from '@/components/SectionBand';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import type { Preferences } from '@/database/device-state';
import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { useServices } from '@/services/ServicesProvider';
import { usePreferences } from '@/services/session-hooks';
import { useLocationAccess } from '@/services/status-hooks';

import { PreferenceRow } from './PreferenceRow';
import { ProfileCard } from './ProfileCard';
import { UnsentItemsSection } from './UnsentItemsSection';
import { useSignOutAction } from './use-sign-out-action';

function DisplayRows(): ReactNode {
  const { t } = useTranslation('settings');
  const { preferences } = useServices();
  const { language, appearance } = usePreferences();
  const systemOption = { value: 'system', label: t('system'), description: t('systemDescription') } as const;

  function savePreferences(fields: Partial<Preferences>): void {
    try {
      preferences.update(fields);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <PreferenceRow
        title={t('language')}
        icon="language-outline"
        options={[systemOption, ...LANGUAGE_OPTIONS]}
        value={language}
        onChange={(value) => savePreferences({ language: value })}
      />
      <PreferenceRow
        title={t('appearance.title')}
        icon="contrast-outline"
        options={[
          systemOption,
          { value: 'light', label: t('appearance.light') },
          { value: 'dark', label: t('appearance.dark') },
        ]}
        value={appearance}
        onChange={(value) => savePreferences({ appearance: value })}
      />
    </>
  );
}

function LocationRows(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { location } = useServices();
  const access = useLocationAccess();
  const openTrackingInfo = (): void => navigation.navigate('TrackingInfo');
  const openSystemSettings = (): Promise<void> => location.openSettings().catch(showErrorToast);
  return (
    <>
      <ListRow
        title={t('location.title')}
        icon="location-outline"
        value={access ? t(`location.access.${access}`) : undefined}
        // The system settings list the permission only after the app has asked, which it does at Start work.
        onPress={access === 'undetermined' ? openTrackingInfo : openSystemSettings}
      />
      <ListRow title={t('trackingInfo.title')} icon="shield-checkmark-outline" onPress={openTrackingInfo} />
    </>
  );
}

function AccountRows(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const signOutAction = useSignOutAction();
  return (
    <>
      <ListRow
        title={t('changePassword.title')}
        icon="key-outline"
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        title={t('deleteAccount.title')}
        icon="person-remove-outline"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <SectionBand />
      <ListRow
        title={signOutAction.label}
        icon="log-out-outline"
        destructive
        hasChevron={false}
        disabled={signOutAction.loading}
        onPress={signOutAction.onPress}
      />
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { device, sync } = useServices();
  return (
    <Screen>
      <TabHeader title={t('common:tabs.settings')} />
      <ScreenScrollView onRefresh={sync.synchronize}>
        <ProfileCard />
        <SectionBand />
        <UnsentItemsSection />
        <SectionBand />
        <DisplayRows />
        <LocationRows />
        <SectionBand />
        <AccountRows />
        <Text variant="caption" className="grow bg-background py-5 text-center">
          {t('version', { version: device.appVersion })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
