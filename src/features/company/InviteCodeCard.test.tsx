import { screen } from '@testing-library/react-native';

import { buildCompany } from '@testing/factories';
import { renderCompanyScreen } from '@testing/render-company-screen';
import { pressButton } from '@testing/screen-actions';
import { buildAccount } from '@testing/services';

it("shares the code in the company's language", async () => {
  const { platform } = await renderCompanyScreen('Members', { company: { language: 'ja' } });

  await pressButton('Share invite code');

  expect(platform.shareSheet.getSharedItem()?.content).toMatch(/招待コード.*K7M4QX$/);
});

it('shows the new code after it is regenerated', async () => {
  const { http } = await renderCompanyScreen('Members');
  const company = buildCompany({ inviteCode: 'P9TW2H' });
  http.stub('POST /company/invite-code', company);
  http.stub('GET /me', buildAccount({ company }));

  await pressButton('New invite code');
  await pressButton('New code');

  expect(await screen.findByText('P9TW2H')).toBeOnTheScreen();
});
