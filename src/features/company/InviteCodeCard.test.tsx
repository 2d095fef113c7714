import { screen } from '@testing-library/react-native';

import { buildCompany } from '@testing/factories';
import { renderCompanyScreen } from '@testing/render-company-screen';
import { pressButton } from '@testing/screen-actions';

it("shares the code in the company's language", async () => {
  const { platform } = await renderCompanyScreen('Members', { company: { language: 'ja' } });

  await pressButton('Share invite code');

  expect(platform.shareSheet.getSharedItem()?.content).toMatch(/招待コード.*K7M4QX$/);
});

it('shows a regenerated code although GET /me fails', async () => {
  const { http } = await renderCompanyScreen('Members');
  http.stub('POST /company/invite-code', buildCompany({ inviteCode: 'P9TW2H' }));
  http.stubError('GET /me', 500, 'internal_error');

  await pressButton('New invite code');
  await pressButton('New code');

  expect(await screen.findByText('P9TW2H')).toBeOnTheScreen();
});
