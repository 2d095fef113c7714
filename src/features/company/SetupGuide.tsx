import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { DAY_MS, getElapsedMs } from '@/domain/time';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

import { useCompanyLists } from './company-lists';
import { useShareInviteCode } from './invite-code-actions';
import { useMembers } from './use-members';
import { VehicleFormSheet } from './VehicleFormSheet';

// An owner who drives alone never invites anyone, so the invite step expires.
const INVITE_REMINDER_DURATION_MS = 7 * DAY_MS;

interface SetupStepProps {
  icon: IconName;
  title: string;
  hint: string;
  isDone: boolean;
  onPress: () => void;
}

function SetupStep({ icon, title, hint, isDone, onPress }: SetupStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      subtitle={isDone ? t('done') : hint}
      leading={<IconCircle icon={isDone ? 'checkmark' : icon} tone={isDone ? 'success' : 'primary'} />}
      onPress={isDone ? undefined : onPress}
      hasDivider={false}
    />
  );
}

function SetupSteps({ hasVehicle, className }: { hasVehicle: boolean; className: string }): ReactNode {
  const { t } = useTranslation('company');
  const { company } = useMembership();
  const { data: members } = useMembers();
  const shareInviteCode = useShareInviteCode();
  const [isVehicleFormOpen, setIsVehicleFormOpen] = useState(false);
  const hasDriver = members !== undefined && members.length > 1;
  if (hasVehicle && (hasDriver || !members)) return null;

  return (
    <View className={`overflow-hidden rounded-card border border-border pb-1 ${className}`}>
      <View className="flex-row items-center gap-3 px-4 pb-1 pt-4">
        <Text role="heading" variant="heading" className="flex-1">
          {t('setup.title')}
        </Text>
        <Tag tone="primary" label={`${Number(hasVehicle) + Number(hasDriver)}/2`} />
      </View>
      <SetupStep
        icon="bus-outline"
        title={t('setup.vehicle')}
        hint={t('setup.vehicleHint')}
        isDone={hasVehicle}
        onPress={() => setIsVehicleFormOpen(true)}
      />
      <SetupStep
        icon="person-add-outline"
        title={t('setup.driver')}
        hint={t('setup.driverHint', { code: company.inviteCode })}
        isDone={hasDriver}
        onPress={shareInviteCode}
      />
      {isVehicleFormOpen && <VehicleFormSheet onClose={() => setIsVehicleFormOpen(false)} />}
    </View>
  );
}

/** Leads a new company's manager to the first vehicle and the first driver. Renders nothing for anyone else. */
export function SetupGuide({ className = '' }: { className?: string }): ReactNode {
  const { clock } = useServices();
  const { member, company } = useMembership();
  const { data: lists } = useCompanyLists();
  if (member.role !== 'manager' || !lists) return null;

  const hasVehicle = lists.vehicles.some(({ archived }) => !archived);
  const isNewCompany = getElapsedMs(company.createdAt, clock.now()) < INVITE_REMINDER_DURATION_MS;
  return (isNewCompany || !hasVehicle) && <SetupSteps hasVehicle={hasVehicle} className={className} />;
}
