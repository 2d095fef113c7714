const LIGHT_PALETTE = {
  surface: '#FFFFFF',
  background: '#FAFAFA',
  muted: '#F5F5F5',
  border: '#E8E8E8',
  title: '#121212',
  body: '#414141',
  secondary: '#6B6B6B',
  disabled: '#BEBEBE',
  primary: '#1E42A6',
  accent: '#1E42A6',
  'primary-faint': '#F8FAFF',
  'primary-soft': '#F1F5FF',
  'primary-tonal': '#E7EFFF',
  success: '#2E7D32',
  'success-tint': '#E8F5EC',
  warning: '#9A5410',
  'warning-tint': '#FFF9EA',
  danger: '#A61E20',
  'danger-tint': '#FFEFEF',
  'danger-fill': '#A61E20',
  'on-fill': '#FFFFFF',
  'on-fill-muted': '#E4EBFF',
  plate: '#FFE27A',
  'on-plate': '#1A1A1A',
  toast: '#2D2D2D',
  scrim: '#00000080',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  surface: '#14171F',
  background: '#0C0E14',
  muted: '#1F232E',
  border: '#2C313F',
  title: '#F4F5F8',
  body: '#CDD1DB',
  secondary: '#9CA3B4',
  disabled: '#596074',
  primary: '#335AC7',
  accent: '#A3BBFE',
  'primary-faint': '#171D2E',
  'primary-soft': '#1A2340',
  'primary-tonal': '#212E57',
  success: '#7CD296',
  'success-tint': '#15291D',
  warning: '#F2BC6B',
  'warning-tint': '#302512',
  danger: '#FF9C9E',
  'danger-tint': '#361A1D',
  'danger-fill': '#C23335',
  toast: '#343A4A',
  scrim: '#000000B3',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const GRADIENTS = {
  duty: ['#0E2E87', '#335AC7'],
  break: ['#6B3A0B', '#9A5410'],
  action: ['#335AC7', '#1E42A6'],
  signIn: ['#1D2B44', '#1E42A6'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'secondary', background: 'muted' },
  primary: { foreground: 'accent', background: 'primary-tonal' },
  success: { foreground: 'success', background: 'success-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  danger: { foreground: 'danger', background: 'danger-tint' },
};
