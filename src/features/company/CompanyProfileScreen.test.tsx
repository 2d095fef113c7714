import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { CompanyProfileScreen } from './CompanyProfileScreen';

async function searchTimeZone(searchText: string) {
  const { services, http } = await createTestServices({ member: { role: 'manager' } });
  http.stub('GET /company/time-zones', ['America/New_York', 'Asia/Tokyo', 'Mars/Olympus']);
  await renderScreen(<CompanyProfileScreen />, { services });
  await pressButton('Time zone: Asia/Tokyo');
  await fillFields({ 'Search by city': searchText });
  return http;
}

it('saves a time zone that is found by its city', async () => {
  const http = await searchTimeZone('new york');

  await fireEvent.press(await screen.findByRole('radio', { name: /America\/New York/ }));
  await pressButton('Save');

  await waitFor(() =>
    expect(http.listRequests('PATCH /company')).toMatchObject([{ body: { timeZone: 'America/New_York' } }]),
  );
});

it('does not offer a time zone that the phone lacks', async () => {
  await searchTimeZone('olympus');

  expect(await screen.findByText('No time zone found')).toBeOnTheScreen();
});
