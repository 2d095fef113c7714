import { removeRejectedPhoto, saveInspection } from '@/commands/save-inspection';
import { getUnsentItems } from '@/database/unsent-items';
import { buildInspectionResult, VEHICLE_ID } from '@testing/factories';
import { SAMPLE_PHOTO_URI } from '@testing/fake-components';
import { createTestServices, type TestServices } from '@testing/services';
import { flushPromises, listSentBatches, stubUpload } from '@testing/sync-stubs';

async function saveInspectionWithPhoto(services: TestServices['services']) {
  const photoFileName = await services.photoStore.savePhoto(SAMPLE_PHOTO_URI);
  const result = { ...buildInspectionResult({ result: 'ng', note: 'Cracked' }), photoFileName };
  saveInspection(services, { vehicleId: VEHICLE_ID, results: [result] });
  await flushPromises();
  return photoFileName;
}

it('attaches the uploaded photo after its inspection', async () => {
  const { services, http } = await createTestServices();
  stubUpload(http);
  http.stub('POST /media', { photoKey: 'photo-key' });

  await saveInspectionWithPhoto(services);

  expect(listSentBatches(http).flat()).toMatchObject([
    { kind: 'inspection.create' },
    { kind: 'inspection.attachPhoto', payload: { photoKey: 'photo-key' } },
  ]);
});

it('sends the inspection while its photo is still uploading', async () => {
  const { services, http, db } = await createTestServices();
  stubUpload(http);
  http.stubPending('POST /media');

  const fileName = await saveInspectionWithPhoto(services);

  expect(getUnsentItems(db)).toMatchObject({ waiting: [], photos: [{ fileName, errorCode: null }] });
});

it('keeps a rejected photo with its cause', async () => {
  const { services, http, db } = await createTestServices();
  http.stubError('POST /media', 422, 'invalid_photo');

  await saveInspectionWithPhoto(services);

  expect(getUnsentItems(db).photos).toMatchObject([{ errorCode: 'invalid_photo' }]);
});

it('does not upload a rejected photo with the next flush', async () => {
  const { services, http } = await createTestServices();
  http.stubError('POST /media', 422, 'invalid_photo');
  await saveInspectionWithPhoto(services);

  await services.sync.flush();

  expect(http.listRequests('POST /media')).toHaveLength(1);
});

it('uploads a rejected photo on Retry', async () => {
  const { services, http, db } = await createTestServices();
  http.stubError('POST /media', 413, 'body_too_large');
  await saveInspectionWithPhoto(services);
  http.stub('POST /media', { photoKey: 'photo-key' });

  await services.sync.retryFailedItems();

  expect(getUnsentItems(db).photos).toEqual([]);
});

it('removes a rejected photo and its file', async () => {
  const { services, http, db } = await createTestServices();
  http.stubError('POST /media', 422, 'invalid_photo');
  const fileName = await saveInspectionWithPhoto(services);

  removeRejectedPhoto(services, fileName);

  expect(getUnsentItems(db).photos).toEqual([]);
  expect(services.photoStore.hasPhoto(fileName)).toBe(false);
});

it('marks a photo whose file is gone', async () => {
  const { services, db } = await createTestServices();
  services.photoStore.deletePhoto(await saveInspectionWithPhoto(services));

  await services.sync.flush();

  expect(getUnsentItems(db).photos).toMatchObject([{ errorCode: 'photo_missing' }]);
});
