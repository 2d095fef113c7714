import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useSession } from '@/services/session-hooks';
import { type ColorScheme, PALETTES } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const colors = { ...DefaultTheme.colors, background: PALETTES[colorScheme].surface };
  return { ...DefaultTheme, dark: colorScheme === 'dark', colors };
}

const NAVIGATION_THEMES = { light: createNavigationTheme('light'), dark: createNavigationTheme('dark') };

export function AppNavigation(): ReactNode {
  const { colorScheme } = useTheme();
  const { status } = useSession();
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {/* The key also unmounts open sheets, whose content can depend on the membership. */}
      <Navigation key={status} theme={NAVIGATION_THEMES[colorScheme]} />
    </>
  );
}
