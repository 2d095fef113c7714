import { listOpenDefects } from '@/database/company-lists';
import { findInspectionDraft } from '@/database/inspection-draft';
import { listRecentInspections } from '@/database/inspections';
import { findPhotoFileName } from '@/database/photos';
import { buildDefect, buildInspectionResult, TEST_DATE, VEHICLE_ID } from '@testing/factories';
import { SAMPLE_PHOTO_URI } from '@testing/fake-components';
import { matchErrorCode } from '@testing/matchers';
import { createTestServices } from '@testing/services';
import { listQueuedKinds } from '@testing/sync-stubs';

import { saveInspection, saveInspectionDraft } from './save-inspection';

const NG_RESULT = { ...buildInspectionResult({ result: 'ng', note: 'Low' }), photoFileName: null };

function saveNgResult(services, overrides = {}) {
  return saveInspection(services, { vehicleId: VEHICLE_ID, results: [{ ...NG_RESULT, ...overrides }] });
}

async function saveDraftWithPhoto(services) {
  const photoFileName = await services.photoStore.savePhoto(SAMPLE_PHOTO_URI);
  const answers = { [NG_RESULT.itemId]: { result: 'ng', note: 'Low', photoFileName } };
  saveInspectionDraft(services, { vehicleId: VEHICLE_ID, date: TEST_DATE, answers, cameraItemId: null });
  return photoFileName;
}

it('stores and enqueues the inspection', async () => {
  const { services, db } = await createTestServices();

  saveNgResult(services);

  expect(listRecentInspections(db)).toMatchObject([{ date: TEST_DATE, allOk: false }]);
  expect(listQueuedKinds(db)).toEqual(['inspection.create']);
});

it('refuses an NG result without a note', async () => {
  const { services } = await createTestServices();

  expect(() => saveNgResult(services, { note: ' ' })).toThrow(matchErrorCode('validation_error'));
});

it('opens a defect for an NG result', async () => {
  const { services, db } = await createTestServices();

  saveNgResult(services);

  expect(listOpenDefects(db)).toMatchObject([{ label: NG_RESULT.label, occurrences: [{ note: 'Low' }] }]);
});

it("adds a repeated NG result to the item's open defect", async () => {
  const { services, db } = await createTestServices({
    openDefects: [buildDefect({ itemId: NG_RESULT.itemId })],
  });

  saveNgResult(services);

  expect(listOpenDefects(db).map(({ occurrences }) => occurrences.length)).toEqual([2]);
});

it("moves the draft's photo to the saved inspection", async () => {
  const { services, db } = await createTestServices();
  const photoFileName = await saveDraftWithPhoto(services);

  const inspection = saveNgResult(services, { photoFileName });

  expect(findInspectionDraft(db, VEHICLE_ID, TEST_DATE)).toBeNull();
  expect(findPhotoFileName(db, inspection.id, NG_RESULT.itemId)).toBe(photoFileName);
  expect(services.photoStore.hasPhoto(photoFileName)).toBe(true);
});

it('deletes a photo that the draft no longer names', async () => {
  const { services } = await createTestServices();
  const photoFileName = await saveDraftWithPhoto(services);

  saveInspectionDraft(services, { vehicleId: VEHICLE_ID, date: TEST_DATE, answers: {}, cameraItemId: null });

  expect(services.photoStore.hasPhoto(photoFileName)).toBe(false);
});

it("does not restore another date's draft", async () => {
  const { services, db } = await createTestServices();
  await saveDraftWithPhoto(services);

  expect(findInspectionDraft(db, VEHICLE_ID, '2027-01-23')).toBeNull();
});
