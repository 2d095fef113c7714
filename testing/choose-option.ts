import { fireEvent, screen, within } from '@testing-library/react-native';

export function chooseOption(groupLabel: string, optionName: string) {
  return fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name: optionName }));
}
