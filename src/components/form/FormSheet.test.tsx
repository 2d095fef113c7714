import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { AppError } from '@/errors';
import { renderScreen } from '@testing/render-screen';
import { dragSheet, pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { requiredText } from './field-rules';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';
import { useZodForm } from './use-zod-form';

async function renderFormSheet(onSubmit = jest.fn()) {
  const onClose = jest.fn();
  function PlateSheet() {
    const form = useZodForm(z.object({ plate: requiredText(20) }), { plate: '' });
    return (
      <FormSheet
        title="Vehicle"
        form={form}
        onSubmit={(values) => onSubmit(values)}
        onClose={onClose}
        errorFields={{ duplicate_plate: 'plate' }}
      >
        <FormTextField control={form.control} name="plate" label="Plate" />
      </FormSheet>
    );
  }
  const { services } = await createTestServices();
  await renderScreen(<PlateSheet />, { services });
  return { onSubmit, onClose, services };
}

async function savePlate(plate: string) {
  await fireEvent.changeText(screen.getByLabelText('Plate'), plate);
  await pressButton('Save');
}

async function closeAfterTyping() {
  await fireEvent.changeText(screen.getByLabelText('Plate'), '12-34');
  await pressButton('Close');
}

it('submits the parsed values', async () => {
  const { onSubmit } = await renderFormSheet();

  await savePlate(' １２-３４ ');

  expect(onSubmit).toHaveBeenCalledWith({ plate: '12-34' });
});

it('shows the error of an invalid field instead of submitting', async () => {
  const { onSubmit } = await renderFormSheet();

  await savePlate('');

  expect(screen.getByRole('alert')).toHaveTextContent('Required');
  expect(onSubmit).not.toHaveBeenCalled();
});

it('submits once when Save is pressed twice', async () => {
  const { onSubmit } = await renderFormSheet(jest.fn(() => new Promise(() => {})));

  await savePlate('12-34');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('shows the cause of a failed save and keeps the input', async () => {
  await renderFormSheet(jest.fn().mockRejectedValue(new AppError('network_unavailable')));

  await savePlate('12-34');

  expect(screen.getByText(/Cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('12-34');
});

it('announces the cause of a failed save to screen readers', async () => {
  await renderFormSheet(jest.fn().mockRejectedValue(new AppError('network_unavailable')));

  await savePlate('12-34');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Cannot reach the server'),
  );
});

it("clears a server's field error when the field is edited", async () => {
  await renderFormSheet(jest.fn().mockRejectedValue(new AppError('duplicate_plate')));
  await savePlate('12-34');
  const fieldError = screen.getByText(/already exists/);

  await fireEvent.changeText(screen.getByLabelText('Plate'), '56-78');

  expect(fieldError).not.toBeOnTheScreen();
});

it('reports an unexpected error', async () => {
  const error = new TypeError('vehicle is undefined');
  const { services } = await renderFormSheet(jest.fn().mockRejectedValue(error));

  await savePlate('12-34');

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

it('closes without asking when nothing changed', async () => {
  const { onClose } = await renderFormSheet();

  await pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

it('asks before a drag discards the input', async () => {
  const { onClose } = await renderFormSheet();
  await fireEvent.changeText(screen.getByLabelText('Plate'), '12-34');

  await dragSheet({ translationY: 150, velocityY: 0 });

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('keeps the input when the user declines to discard it', async () => {
  const { onClose } = await renderFormSheet();
  await closeAfterTyping();

  await pressButton('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('12-34');
});

it('closes when the user discards the input', async () => {
  const { onClose } = await renderFormSheet();
  await closeAfterTyping();

  await pressButton('Discard');

  expect(onClose).toHaveBeenCalled();
});
