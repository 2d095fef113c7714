import type { ReactNode } from 'react';

import { useLanguage } from '@/i18n/use-formatter';
import type { DateTimePickerProps } from '@/platform/date-time-picker';
import { usePlatform } from '@/platform/PlatformProvider';
import { useTheme } from '@/theme/ThemeProvider';

/** The platform's picker in the app's language and colour scheme. */
export function ThemedDateTimePicker(
  props: Omit<DateTimePickerProps, 'language' | 'colorScheme'>,
): ReactNode {
  const { DateTimePicker } = usePlatform();
  const { colorScheme } = useTheme();
  const language = useLanguage();
  return <DateTimePicker language={language} colorScheme={colorScheme} {...props} />;
}
