import { chooseOption, getButton, openInspection } from './support/driver-steps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { dragFingers } from './support/touch-gestures';

const VIEWPORT_WIDTH = 390;
const CENTER = { x: VIEWPORT_WIDTH / 2, y: 450 };

test.use({ contextOptions: { reducedMotion: 'no-preference' }, hasTouch: true });

/** Returns a function that measures the photo. */
async function openPhoto(phone: Phone) {
  await openInspection(phone);
  await chooseOption(phone.page, 'Tyre pressure', 'NG');
  await getButton(phone, 'Add photo of Tyre pressure').click();
  await getButton(phone, 'Take photo').click();
  await getButton(phone, 'Photo of Tyre pressure').click();
  const measurePhoto = () => phone.page.getByRole('dialog').getByRole('img').boundingBox();
  await expect.poll(measurePhoto).toMatchObject({ width: VIEWPORT_WIDTH });
  return measurePhoto;
}

function pinchToMaxZoom({ page }: Phone) {
  return dragFingers(
    page,
    { start: { ...CENTER, y: CENTER.y - 20 }, offset: { x: 0, y: -360 } },
    { start: { ...CENTER, y: CENTER.y + 20 }, offset: { x: 0, y: 360 } },
  );
}

test('a pinch zooms a photo', async ({ driverPhone: phone }) => {
  const measurePhoto = await openPhoto(phone);

  await pinchToMaxZoom(phone);

  await expect.poll(measurePhoto).toMatchObject({ width: expect.closeTo(4 * VIEWPORT_WIDTH) });
});

test('a drag pans a zoomed photo as far as its edge', async ({ driverPhone: phone }) => {
  const measurePhoto = await openPhoto(phone);
  await phone.page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(measurePhoto).toMatchObject({ width: 2.5 * VIEWPORT_WIDTH });

  await dragFingers(phone.page, { start: { ...CENTER, x: 10 }, offset: { x: 370, y: 0 } });

  await expect.poll(measurePhoto).toMatchObject({ x: 0, width: 2.5 * VIEWPORT_WIDTH });
});

test('a double tap resets a zoomed photo', async ({ driverPhone: phone }) => {
  const measurePhoto = await openPhoto(phone);
  await pinchToMaxZoom(phone);

  await phone.page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(measurePhoto).toMatchObject({ x: 0, width: VIEWPORT_WIDTH });
});
