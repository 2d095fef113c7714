// The preview applies classes as CSS, and other tests ignore them. These tests run the conversion to
// style objects that a phone uses.
import { render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { PALETTES } from '@/theme/colors';
import { type Appearance, ThemeProvider } from '@/theme/ThemeProvider';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { inlineRem } from '../../nativewind.config';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

function applyTheme(appearance: Appearance, element: ReactNode) {
  return <ThemeProvider appearance={appearance}>{element}</ThemeProvider>;
}

beforeEach(() => {
  // `setupAllComponents` reads ImageBackground, which logs its deprecation.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  setupAllComponents();
  registerCSS(css, { inlineRem });
});

it('updates a colour class when the appearance changes', async () => {
  const card = <Card testID="card" />;
  await render(applyTheme('light', card));

  await screen.rerender(applyTheme('dark', card));

  expect(screen.getByTestId('card')).toHaveStyle({
    backgroundColor: PALETTES.dark.surface,
    borderColor: PALETTES.dark.border,
  });
});

it('resolves a colour class inside a Modal', async () => {
  await render(
    applyTheme(
      'dark',
      <Modal>
        <Card testID="card" />
      </Modal>,
    ),
  );

  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: PALETTES.dark.surface });
});

it('gives an icon button a target of 48 points', async () => {
  await render(applyTheme('light', <IconButton icon="close" label="Close" onPress={jest.fn()} />));

  expect(screen.getByRole('button')).toHaveStyle({ width: 48, height: 48 });
});
