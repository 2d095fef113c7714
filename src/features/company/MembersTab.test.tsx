import { screen } from '@testing-library/react-native';

import type { Member } from '@/domain/company';
import { buildMember } from '@testing/factories';
import { renderCompanyScreen, selectAction } from '@testing/render-company-screen';
import { pressButton } from '@testing/screen-actions';

const UPDATE_ROUTE = 'PATCH /members/aya';

async function renderMembers(overrides: Partial<Member> = {}) {
  const member = buildMember({ id: 'aya', userId: 'aya-user', displayName: 'Aya Mori', ...overrides });
  const { http } = await renderCompanyScreen('Members', { otherMembers: [member] });
  http.stub(UPDATE_ROUTE, ({ body }) => ({ ...member, ...body }));
  return http;
}

it('makes a driver a manager after a confirmation', async () => {
  const http = await renderMembers();

  await selectAction('Aya Mori', 'Make manager');
  await pressButton('Make manager');

  expect(await screen.findByText('Aya Mori is now a manager')).toBeOnTheScreen();
  expect(http.listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { role: 'manager' } }]);
});

it("opens a member's menu from their row", async () => {
  await renderMembers();

  await pressButton(/Aya Mori.*Driver/);

  expect(screen.getByText('Make manager')).toBeOnTheScreen();
});

it('does not let the only manager become a driver', async () => {
  await renderMembers();

  await pressButton('Options for Mika Tanaka');

  expect(screen.getByRole('button', { name: /Make driver/ })).toBeDisabled();
});

it('sends nothing when a deactivation is cancelled', async () => {
  const http = await renderMembers();

  await selectAction('Aya Mori', 'Deactivate');
  await pressButton('Cancel');

  expect(http.listRequests(UPDATE_ROUTE)).toEqual([]);
});

it('offers a new invite code after a deactivation', async () => {
  await renderMembers();

  await selectAction('Aya Mori', 'Deactivate');
  await pressButton('Deactivate');

  expect(await screen.findByRole('button', { name: 'New code' })).toBeOnTheScreen();
});

it('reactivates a member', async () => {
  const http = await renderMembers({ active: false });

  await selectAction('Aya Mori', 'Reactivate');

  expect(await screen.findByText('Aya Mori can use Haulbook again')).toBeOnTheScreen();
  expect(http.listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { active: true } }]);
});

it('shows why the server refused a change', async () => {
  const http = await renderMembers({ active: false });
  http.stubError(UPDATE_ROUTE, 409, 'account_deleted');

  await selectAction('Aya Mori', 'Reactivate');

  expect(await screen.findByText(/^This person deleted their account/)).toBeOnTheScreen();
});

it('offers no action for a member who deleted their account', async () => {
  await renderMembers({ active: false, userId: null });

  expect(screen.getByText('Deleted their account')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Options for Aya Mori' })).toBeNull();
});
