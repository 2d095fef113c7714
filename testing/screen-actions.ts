import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

/** Types each value into the text field that has its key as a label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export function chooseOption(groupLabel: string, optionName: string) {
  return fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name: optionName }));
}

/** Drags the open sheet's header. The outcome `cancel` is an interruption by the system. */
export async function dragSheet(
  release: { translationY: number; velocityY: number },
  outcome: 'end' | 'cancel' = 'end',
) {
  const drag = createGestureController('sheet-drag');
  await act(() => {
    drag.begin();
    drag.activate();
    drag[outcome](release);
  });
}
