import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';

import { FormScreen } from './FormScreen';
import { FormTextField } from './FormTextField';
import { useZodForm } from './use-zod-form';

function NoteScreen() {
  const navigation = useNavigation();
  const form = useZodForm(z.object({ note: z.string() }), { note: '' });
  return (
    <FormScreen title="Edit" form={form} onSubmit={() => navigation.goBack()}>
      <FormTextField control={form.control} name="note" label="Note" />
    </FormScreen>
  );
}

async function renderEditedForm() {
  const result = await renderScreen(<NoteScreen />);
  await fireEvent.changeText(screen.getByLabelText('Note'), '12 pallets');
  return result;
}

it('asks before going back with unsaved input', async () => {
  const { hasGoneBack } = await renderEditedForm();

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(false);
});

it('goes back when the user discards the input', async () => {
  const { hasGoneBack } = await renderEditedForm();
  await pressButton('Back');

  await pressButton('Discard');

  expect(hasGoneBack()).toBe(true);
});

it('lets onSubmit go back without asking', async () => {
  const { hasGoneBack } = await renderEditedForm();

  await pressButton('Save');

  expect(hasGoneBack()).toBe(true);
});
