import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { useColorScheme, View, type ViewStyle } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from './colors';

export type Appearance = ColorScheme | 'system';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  cssVariables: ViewStyle;
}

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = PALETTES[colorScheme];
  const variables = Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]);
  return { colorScheme, colors, cssVariables: vars(Object.fromEntries(variables)) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeScopeProps {
  colorScheme: ColorScheme;
  className: string;
  children: ReactNode;
}

/** Supplies the colours of `useTheme` and of the Tailwind classes to a subtree. */
export function ThemeScope({ colorScheme, className, children }: ThemeScopeProps): ReactNode {
  const theme = THEMES[colorScheme];
  return (
    <ThemeContext value={theme}>
      <View className={className} style={theme.cssVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The keyboard, the date pickers and the share sheet follow the native setting.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <ThemeScope colorScheme={appearance === 'system' ? systemColorScheme : appearance} className="flex-1">
      {children}
    </ThemeScope>
  );
}
