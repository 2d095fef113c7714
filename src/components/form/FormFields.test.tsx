import { render } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FieldFrame } from './FieldFrame';
import { FormFields } from './FormFields';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: String }) }));

function buildInvalidField(label: string) {
  return (
    <FieldFrame key={label} label={label} error="Required">
      {null}
    </FieldFrame>
  );
}

async function renderSubmittedFields(offsetsByLabel: Record<string, number>) {
  const scrollTo = jest.fn();
  for (const offsetY of Object.values(offsetsByLabel)) {
    View.prototype.measureLayout.mockImplementationOnce(
      (_ancestor: unknown, onSuccess: (x: number, y: number) => void) => onSuccess(0, offsetY),
    );
  }
  await render(
    <FormFields scrollViewRef={{ current: { scrollTo } }} submitCount={1}>
      {Object.keys(offsetsByLabel).map(buildInvalidField)}
    </FormFields>,
  );
  return { scrollTo };
}

afterEach(() => {
  View.prototype.measureLayout.mockReset();
});

it('scrolls to the topmost invalid field', async () => {
  const { scrollTo } = await renderSubmittedFields({ Checker: 516, Health: 204 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 100 });
});

it('does not scroll while the keyboard is closing', async () => {
  jest.mocked(KeyboardController.dismiss).mockReturnValueOnce(new Promise(() => {}));

  const { scrollTo } = await renderSubmittedFields({ Health: 204 });

  expect(scrollTo).not.toHaveBeenCalled();
});

it('announces only the topmost error', async () => {
  await renderSubmittedFields({ Checker: 516, Health: 204 });

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Health: Required']]);
});

it('announces the error of a field outside FormFields', async () => {
  await render(buildInvalidField('Email'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Email: Required');
});
