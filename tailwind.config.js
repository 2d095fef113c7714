const { PALETTES } = require('./src/theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // NativeWind accepts a colour scheme override only in `class` mode.
  darkMode: 'class',
  theme: {
    // ThemeScope sets the variables, so one class serves light and dark.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--color-${token})`])),
    },
    extend: {
      borderRadius: { control: '8px', card: '12px', sheet: '16px' },
    },
  },
};
