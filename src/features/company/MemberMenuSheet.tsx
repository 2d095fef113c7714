import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet } from '@/components/overlay/MenuSheet';
import { showErrorToast } from '@/components/overlay/toast';
import type { Member } from '@/domain/company';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

import { changeRole, deactivateMember, reactivateMember } from './member-actions';

interface MemberMenuSheetProps {
  member: Member;
  activeManagerCount: number;
  onClose: () => void;
}

export function MemberMenuSheet({ member, activeManagerCount, onClose }: MemberMenuSheetProps): ReactNode {
  const { t } = useTranslation('company');
  const services = useServices();
  const isSelf = useMembership().member.id === member.id;
  const isLastManager = member.role === 'manager' && activeManagerCount === 1;
  const newRole = member.role === 'manager' ? 'driver' : 'manager';

  const roleItem: MenuItem = {
    label: t(`members.role.${newRole}.action`),
    description: isLastManager ? t('members.lastManager') : undefined,
    icon: 'swap-horizontal-outline',
    disabled: isLastManager,
    onPress: () => changeRole(services, member, newRole).catch(showErrorToast),
  };
  const deactivateItem: MenuItem = {
    label: t('members.deactivate.action'),
    description: isSelf ? t('members.deactivate.self') : undefined,
    icon: 'person-remove-outline',
    destructive: true,
    disabled: isSelf,
    onPress: () => deactivateMember(services, member).catch(showErrorToast),
  };
  const reactivateItem: MenuItem = {
    label: t('members.reactivate.action'),
    icon: 'person-add-outline',
    onPress: () => reactivateMember(services, member).catch(showErrorToast),
  };

  return (
    <MenuSheet
      title={member.displayName}
      items={member.active ? [roleItem, deactivateItem] : [reactivateItem]}
      onClose={onClose}
    />
  );
}
