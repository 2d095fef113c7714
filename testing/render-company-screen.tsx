import { fireEvent, screen } from '@testing-library/react-native';

import type { Member } from '@/domain/company';
import { CompanyScreen } from '@/features/company/CompanyScreen';

import { buildMember } from './factories';
import { renderScreen } from './render-screen';
import { pressButton } from './screen-actions';
import { createTestServices, type TestServicesOptions } from './services';

const MANAGER = buildMember({ displayName: 'Mika Tanaka', role: 'manager' });

export async function renderCompanyScreen(
  tabName: 'Members' | 'Vehicles' | 'Inspection items',
  { otherMembers = [], company, ...options }: TestServicesOptions & { otherMembers?: Member[] } = {},
) {
  const context = await createTestServices({
    member: MANAGER,
    company: { inviteCode: 'K7M4QX', ...company },
    ...options,
  });
  context.http.stub('GET /members', [MANAGER, ...otherMembers]);
  const navigation = await renderScreen(<CompanyScreen />, context);
  await screen.findByText(MANAGER.displayName);
  await fireEvent.press(screen.getByRole('tab', { name: tabName }));
  return { ...context, ...navigation };
}

export async function selectAction(rowName: string, actionName: string) {
  await pressButton(`Options for ${rowName}`);
  await fireEvent.press(screen.getByText(actionName));
}
