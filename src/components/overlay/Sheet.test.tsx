import { renderScreen } from '@testing/render-screen';
import { dragSheet } from '@testing/screen-actions';

import { Sheet } from './Sheet';

async function renderSheet() {
  const onClose = jest.fn();
  await renderScreen(
    <Sheet title="Menu" onClose={onClose}>
      {null}
    </Sheet>,
  );
  return onClose;
}

it.each([
  ['a long drag', { translationY: 150, velocityY: 0 }],
  ['a short flick', { translationY: 30, velocityY: 1000 }],
])('closes after %s', async (_description, release) => {
  const onClose = await renderSheet();

  await dragSheet(release);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ['a short drag', { translationY: 30, velocityY: 0 }],
  ['a long drag that ends with an upward flick', { translationY: 150, velocityY: -1000 }],
])('stays open after %s', async (_description, release) => {
  const onClose = await renderSheet();

  await dragSheet(release);

  expect(onClose).not.toHaveBeenCalled();
});

it('stays open when the system cancels a long drag', async () => {
  const onClose = await renderSheet();

  await dragSheet({ translationY: 150, velocityY: 0 }, 'cancel');

  expect(onClose).not.toHaveBeenCalled();
});
