import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { showErrorToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

import { offerNewInviteCode, useShareInviteCode } from './invite-code-actions';

export function InviteCodeCard(): ReactNode {
  const { t } = useTranslation('company');
  const services = useServices();
  const { company } = useMembership();
  const shareInviteCode = useShareInviteCode();

  return (
    <View className="rounded-card bg-primary-soft px-4 py-3.5">
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <Text variant="caption">{t('invite.label')}</Text>
          <Text
            size={24}
            weight="heavy"
            color="accent"
            selectable
            numberOfLines={1}
            adjustsFontSizeToFit
            className="tracking-[5px]"
          >
            {company.inviteCode}
          </Text>
        </View>
        <IconButton
          variant="surface"
          icon="refresh-outline"
          label={t('invite.regenerate.label')}
          onPress={() =>
            void offerNewInviteCode(services, t('invite.regenerate.message')).catch(showErrorToast)
          }
        />
        <IconButton
          variant="filled"
          icon="share-outline"
          label={t('invite.share')}
          onPress={shareInviteCode}
        />
      </View>
      <Text variant="caption" className="mt-1">
        {t('invite.hint')}
      </Text>
    </View>
  );
}
