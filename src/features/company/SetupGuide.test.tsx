import { screen } from '@testing-library/react-native';

import { buildMember, buildTime, buildVehicle } from '@testing/factories';
import { renderCompanyScreen } from '@testing/render-company-screen';
import { renderScreen } from '@testing/render-screen';
import { createTestServices } from '@testing/services';

import { SetupGuide } from './SetupGuide';

const NEW_COMPANY = { createdAt: buildTime('05:00') };

it('leads a company without a vehicle to its first', async () => {
  await renderCompanyScreen('Members', { vehicles: [] });

  expect(screen.getByRole('button', { name: /Add your first vehicle/ })).toBeOnTheScreen();
});

it('does not count an archived vehicle', async () => {
  await renderCompanyScreen('Members', { vehicles: [buildVehicle({ archived: true })] });

  expect(screen.getByRole('button', { name: /Add your first vehicle/ })).toBeOnTheScreen();
});

it('leads a new company with a vehicle to its first driver', async () => {
  await renderCompanyScreen('Members', { company: NEW_COMPANY });

  expect(screen.getByRole('button', { name: /Invite your first driver/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add your first vehicle/ })).toBeNull();
});

it('is hidden once the company has a vehicle and a driver', async () => {
  await renderCompanyScreen('Members', { company: NEW_COMPANY, otherMembers: [buildMember({ id: 'ken' })] });

  expect(screen.queryByText('Set up your company')).toBeNull();
});

it('stops asking an owner who has driven alone for a week to invite a driver', async () => {
  await renderCompanyScreen('Members', { company: { createdAt: buildTime('05:00', '2027-01-15') } });

  expect(screen.queryByText('Set up your company')).toBeNull();
});

it('is hidden from a driver', async () => {
  await renderScreen(<SetupGuide />, await createTestServices({ vehicles: [] }));

  expect(screen.queryByText('Set up your company')).toBeNull();
});
