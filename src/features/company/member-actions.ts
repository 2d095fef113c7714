import { type MemberUpdate, updateMember } from '@/api/generated';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import type { Member, Role } from '@/domain/company';
import { i18n } from '@/i18n/i18n';
import type { AppServices } from '@/services/app-services';
import { invalidateReports } from '@/services/report-queries';

import { offerNewInviteCode } from './invite-code-actions';
import { MEMBERS_QUERY_KEY } from './use-members';

const t = i18n.getFixedT(null, 'company', 'members');

async function saveMember(
  { api, queryClient, sync }: AppServices,
  member: Member,
  body: MemberUpdate,
): Promise<void> {
  const { data: savedMember } = await updateMember({ client: api, path: { member_id: member.id }, body });
  queryClient.setQueryData<Member[]>(MEMBERS_QUERY_KEY, (members) =>
    members?.map((cachedMember) => (cachedMember.id === member.id ? savedMember : cachedMember)),
  );
  // A deactivation closes the member's shift, and managers can change their own role.
  void invalidateReports(queryClient);
  void sync.synchronize();
}

export async function changeRole(services: AppServices, member: Member, role: Role): Promise<void> {
  const name = member.displayName;
  const isConfirmed = await requestConfirmation({
    title: t(`role.${role}.question`, { name }),
    message: t(`role.${role}.consequence`),
    confirmLabel: t(`role.${role}.action`),
  });
  if (!isConfirmed) return;
  await saveMember(services, member, { role });
  showToast({ title: t(`role.${role}.done`, { name }) });
}

export async function deactivateMember(services: AppServices, member: Member): Promise<void> {
  const name = member.displayName;
  const isConfirmed = await requestConfirmation({
    title: t('deactivate.question', { name }),
    message: t('deactivate.consequence'),
    confirmLabel: t('deactivate.action'),
    destructive: true,
  });
  if (!isConfirmed) return;
  await saveMember(services, member, { active: false });
  await offerNewInviteCode(services, t('deactivate.newCodeMessage', { name }));
}

export async function reactivateMember(services: AppServices, member: Member): Promise<void> {
  await saveMember(services, member, { active: true });
  showToast({ title: t('reactivate.done', { name: member.displayName }) });
}
