import { screen } from '@testing-library/react-native';

import { recordEvent } from '@/commands/record-event';
import { saveInspection } from '@/commands/save-inspection';
import { startShift } from '@/commands/start-shift';
import { enqueueOperation } from '@/database/queue';
import {
  buildInspection,
  buildInspectionResult,
  buildRollCall,
  buildTrackPoint,
  SHIFT_ID,
  VEHICLE_ID,
} from '@testing/factories';
import { SAMPLE_PHOTO_URI } from '@testing/fake-components';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { createTestServices, type TestServices } from '@testing/services';
import { stubDownload, stubUpload } from '@testing/sync-stubs';

import { UnsentItemsSection } from './UnsentItemsSection';

async function startOfflineShift() {
  const testServices = await createTestServices({
    rollCalls: [buildRollCall({ shiftId: null })],
    inspections: [buildInspection()],
  });
  startShift(testServices.services, { vehicleId: VEHICLE_ID });
  return testServices;
}

async function renderAfterFlush({ services }: TestServices) {
  await services.sync.flush();
  return renderScreen(<UnsentItemsSection />, { services });
}

async function renderRejectedShift() {
  const testServices = await startOfflineShift();
  stubUpload(testServices.http, ({ kind }) =>
    kind === 'shift.start' ? 'shift_already_open' : 'shift_not_found',
  );
  stubDownload(testServices.http);
  await renderAfterFlush(testServices);
  return testServices;
}

async function renderRejectedPhoto() {
  const testServices = await createTestServices();
  const { services, http } = testServices;
  stubUpload(http);
  http.stubError('POST /media', 422, 'invalid_photo');
  const photoFileName = await services.photoStore.savePhoto(SAMPLE_PHOTO_URI);
  const result = { ...buildInspectionResult({ result: 'ng', note: 'Cracked' }), photoFileName };
  saveInspection(services, { vehicleId: VEHICLE_ID, results: [result] });
  await renderAfterFlush(testServices);
}

it('says when everything is sent', async () => {
  await renderScreen(<UnsentItemsSection />);

  expect(screen.getByText('All sent')).toBeOnTheScreen();
});

it('lists a waiting event by its name', async () => {
  await renderAfterFlush(await startOfflineShift());

  expect(screen.getByText('Start work')).toBeOnTheScreen();
});

it('says why items are waiting', async () => {
  await renderAfterFlush(await startOfflineShift());

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it("merges a shift's point batches into one row", async () => {
  const testServices = await createTestServices();
  const { db } = testServices;
  const operation = {
    kind: 'trackPoints.append' as const,
    payload: { shiftId: SHIFT_ID, points: [buildTrackPoint()] },
  };
  db.write(() => {
    enqueueOperation(db, SHIFT_ID, operation);
    enqueueOperation(db, SHIFT_ID, operation);
  });

  await renderAfterFlush(testServices);

  expect(screen.getByText(/2 points/)).toBeOnTheScreen();
});

it('sends the waiting items on Send now', async () => {
  const testServices = await startOfflineShift();
  await renderAfterFlush(testServices);
  stubUpload(testServices.http);

  await pressButton('Send now');

  expect(await screen.findByText('All sent')).toBeOnTheScreen();
});

it('links to the full list when there are many items', async () => {
  const testServices = await startOfflineShift();
  for (const type of ['arriveLoad', 'loadDone', 'departLoad'] as const)
    recordEvent(testServices.services, type);
  const { requestedRoutes } = await renderAfterFlush(testServices);

  await pressButton('Show all');

  expect(requestedRoutes).toEqual([{ name: 'UnsentItems' }]);
});

it("groups a rejected shift's items under the first cause", async () => {
  await renderRejectedShift();

  expect(screen.getByText('Could not send the shift of Fri, 22 Jan')).toBeOnTheScreen();
  expect(screen.getByText(/You have another open shift/)).toBeOnTheScreen();
});

it('sends a rejected shift again on Retry', async () => {
  const { http } = await renderRejectedShift();
  stubUpload(http);

  await pressButton('Retry');

  expect(await screen.findByText('All sent')).toBeOnTheScreen();
});

it('gives the cause of a rejected photo', async () => {
  await renderRejectedPhoto();

  expect(screen.getByText('The file is not an image.')).toBeOnTheScreen();
});

it('removes a rejected photo after confirmation', async () => {
  await renderRejectedPhoto();
  await pressButton('Remove photo');

  await pressButton('Remove');

  expect(screen.getByText('All sent')).toBeOnTheScreen();
});
