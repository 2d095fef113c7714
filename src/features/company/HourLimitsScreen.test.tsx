import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { HourLimits } from '@/domain/company';
import { buildCompany } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { HourLimitsScreen } from './HourLimitsScreen';

const STANDARD_LIMITS = buildCompany().hourLimits;

async function renderHourLimits(overrides: Partial<HourLimits> = {}) {
  const { services, http } = await createTestServices({
    company: { hourLimits: { ...STANDARD_LIMITS, ...overrides } },
  });
  http.stub('PATCH /company', buildCompany());
  const { hasGoneBack } = await renderScreen(<HourLimitsScreen />, { services });

  async function saveLimits() {
    await pressButton('Save');
    await waitFor(() => expect(hasGoneBack()).toBe(true));
    return http.listRequests('PATCH /company')[0]?.body.hourLimits;
  }
  return { saveLimits };
}

it('says that the limits are advisory', async () => {
  await renderHourLimits();

  expect(screen.getByText('Limits warn, but never block work')).toBeOnTheScreen();
});

it('saves typed hours as minutes', async () => {
  const { saveLimits } = await renderHourLimits();

  await fillFields({ 'Continuous driving, in hours': '４,５' });

  expect(await saveLimits()).toEqual({ ...STANDARD_LIMITS, continuousDrivingMinutes: 270 });
});

it('keeps an unedited limit to the minute', async () => {
  const { saveLimits } = await renderHourLimits({ continuousDrivingMinutes: 251 });

  expect(await saveLimits()).toMatchObject({ continuousDrivingMinutes: 251 });
});

it('turns a limit off', async () => {
  const { saveLimits } = await renderHourLimits();

  await fireEvent(screen.getByRole('switch', { name: 'Target rest' }), 'valueChange', false);

  expect(await saveLimits()).toMatchObject({ targetRestMinutes: null });
});

it('restores the standard', async () => {
  const { saveLimits } = await renderHourLimits({ dutySpanMinutes: 600, minRestMinutes: null });

  await pressButton('Use standard');

  expect(await saveLimits()).toEqual(STANDARD_LIMITS);
});

it.each([
  ['Daily maximum', '12', 'Cannot be less than the daily time on duty'],
  ['Minimum rest', '12', 'Cannot be more than the target rest'],
  ['Daily maximum', '25', /0\.5.*24/],
])('refuses %s of %s hours', async (limit, hours, message) => {
  await renderHourLimits();

  await fillFields({ [`${limit}, in hours`]: hours });
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
