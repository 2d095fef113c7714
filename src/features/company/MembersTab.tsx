import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import type { Member } from '@/domain/company';
import { useMembership } from '@/services/session-hooks';

import { CompanyList, type CompanyTabProps } from './CompanyList';
import { MemberMenuSheet } from './MemberMenuSheet';
import { MenuButton } from './MenuButton';
import { useMembers } from './use-members';

export function MembersTab({ header }: CompanyTabProps): ReactNode {
  const { t } = useTranslation(['company', 'records']);
  const ownMemberId = useMembership().member.id;
  const query = useMembers();
  const [menuMember, setMenuMember] = useState<Member | null>(null);
  const activeManagers = query.data?.filter(({ active, role }) => active && role === 'manager') ?? [];

  function renderMemberRow(member: Member): ReactElement {
    const hasAccount = member.userId !== null;
    const openMenu = (): void => setMenuMember(member);
    return (
      <ListRow
        title={member.displayName}
        subtitle={hasAccount ? t(`records:role.${member.role}`) : t('members.accountDeleted')}
        leading={<Avatar name={member.displayName} tone={member.active ? 'primary' : 'neutral'} />}
        trailing={member.id === ownMemberId && <Tag label={t('members.you')} />}
        control={hasAccount && <MenuButton name={member.displayName} onPress={openMenu} />}
        hasChevron={false}
        onPress={hasAccount ? openMenu : undefined}
      />
    );
  }

  return (
    <>
      <CompanyList
        header={header}
        query={query}
        isActive={({ active }) => active}
        inactiveTitle={t('members.deactivated')}
        renderRow={renderMemberRow}
      />
      {menuMember && (
        <MemberMenuSheet
          member={menuMember}
          activeManagerCount={activeManagers.length}
          onClose={() => setMenuMember(null)}
        />
      )}
    </>
  );
}
