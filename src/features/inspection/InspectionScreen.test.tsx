import { fireEvent, screen } from '@testing-library/react-native';

import { listRecentInspections } from '@/database/inspections';
import { getUnsentItems } from '@/database/unsent-items';
import type { AppServices } from '@/services/app-services';
import { buildDefect, buildInspectionItem, buildRollCall, buildTime, VEHICLE_ID } from '@testing/factories';
import { SAMPLE_PHOTO_URI } from '@testing/fake-components';
import type { FakePlatform } from '@testing/fake-platform';
import { renderScreen } from '@testing/render-screen';
import { chooseOption, pressButton } from '@testing/screen-actions';
import { createTestServices, launchServices, type TestServicesOptions } from '@testing/services';

import { InspectionScreen } from './InspectionScreen';

const TYRES = buildInspectionItem({ label: 'Tyres', order: 0 });
const LAMPS = buildInspectionItem({ label: 'Lamps', order: 1 });

function openChecklist(services: AppServices) {
  return renderScreen(<InspectionScreen route={{ params: { vehicleId: VEHICLE_ID } }} />, { services });
}

async function renderChecklist(options: TestServicesOptions = {}) {
  const context = await createTestServices({ inspectionItems: [TYRES, LAMPS], ...options });
  await openChecklist(context.services);
  return context;
}

async function restartApp(platform: FakePlatform) {
  await screen.unmount();
  await openChecklist(launchServices(platform));
}

async function markTyresNg() {
  await chooseOption('Tyres', 'NG');
  await fireEvent.changeText(screen.getByLabelText('Note for Tyres'), 'Cracked sidewall');
}

it('refuses to save while an item is unchecked', async () => {
  await renderChecklist();

  await chooseOption('Tyres', 'OK');
  await pressButton('Save');

  expect(screen.getByText('Choose one')).toBeOnTheScreen();
});

it('refuses an NG without a note', async () => {
  const { db } = await renderChecklist();

  await chooseOption('Tyres', 'NG');
  await pressButton('Mark the rest OK');
  await pressButton('Save');

  expect(screen.getByText('Note required')).toBeOnTheScreen();
  expect(listRecentInspections(db)).toEqual([]);
});

it('marks only the unchecked items OK', async () => {
  const { db } = await renderChecklist();

  await chooseOption('Tyres', 'Not applicable');
  await pressButton('Mark the rest OK');
  await pressButton('Save');

  expect(listRecentInspections(db)).toMatchObject([{ results: [{ result: 'na' }, { result: 'ok' }] }]);
});

it('drops the note of an item that is changed back to OK', async () => {
  const { db } = await renderChecklist({ inspectionItems: [TYRES] });

  await markTyresNg();
  await chooseOption('Tyres', 'OK');
  await pressButton('Save');

  expect(listRecentInspections(db)).toMatchObject([{ results: [{ result: 'ok', note: null }] }]);
});

it('shows an open defect at its item', async () => {
  await renderChecklist({ openDefects: [buildDefect({ itemId: LAMPS.id, label: LAMPS.label })] });

  expect(screen.getByText('Open defect since 21 Jan 05:55')).toBeOnTheScreen();
});

it('leaves an item with an open defect out of Mark the rest OK', async () => {
  await renderChecklist({ openDefects: [buildDefect({ itemId: LAMPS.id })] });

  await pressButton('Mark the rest OK');

  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(1);
});

it('queues the photo of an NG item', async () => {
  const { db } = await renderChecklist({ inspectionItems: [TYRES] });

  await markTyresNg();
  await pressButton('Add photo of Tyres');
  await pressButton('Take photo');
  await pressButton('Save');

  expect(getUnsentItems(db).photos).toMatchObject([{ label: 'Tyres' }]);
});

it('explains a denied camera', async () => {
  const { platform } = await renderChecklist();
  platform.camera.requestAccess.mockResolvedValue(false);

  await markTyresNg();
  await pressButton('Add photo of Tyres');

  expect(await screen.findByText('Camera is not allowed')).toBeOnTheScreen();
});

it('opens the camera after access is granted in the settings', async () => {
  const { platform } = await renderChecklist();
  platform.camera.requestAccess.mockResolvedValueOnce(false);
  await markTyresNg();
  await pressButton('Add photo of Tyres');

  await pressButton('Open settings');
  await pressButton('Add photo of Tyres');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('returns to Today when the roll-call expired during the inspection', async () => {
  const { services } = await createTestServices({
    now: buildTime('00:05'),
    inspectionItems: [TYRES],
    rollCalls: [buildRollCall({ date: '2027-01-21', at: buildTime('23:55', '2027-01-21') })],
  });
  const route = { params: { vehicleId: VEHICLE_ID, isStartFlow: true } };
  const { hasGoneBack } = await renderScreen(<InspectionScreen route={route} />, { services });

  await chooseOption('Tyres', 'OK');
  await pressButton('Save');

  expect(hasGoneBack()).toBe(true);
});

it('restores the answers after the app was killed', async () => {
  const { platform } = await renderChecklist();
  await markTyresNg();

  await restartApp(platform);

  expect(screen.getByLabelText('Note for Tyres')).toHaveDisplayValue('Cracked sidewall');
});

it('starts empty after the previous inspection was saved', async () => {
  const { platform } = await renderChecklist();
  await pressButton('Mark the rest OK');
  await pressButton('Save');

  await restartApp(platform);

  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

it('attaches the chosen photo after the app was killed with the camera open', async () => {
  const { platform } = await renderChecklist();
  await markTyresNg();
  await pressButton('Add photo of Tyres');
  platform.photoLibrary.recoverPickedPhoto.mockResolvedValueOnce(SAMPLE_PHOTO_URI);

  await restartApp(platform);

  expect(await screen.findByRole('button', { name: 'Photo of Tyres' })).toBeOnTheScreen();
});
