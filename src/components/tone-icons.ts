import type { Tone } from '@/theme/colors';

import type { IconName } from './Icon';

/** Each tone has its own shape, so colour is never the only signal. */
export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
};
