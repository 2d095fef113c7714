import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/i18n/use-formatter';
import { usePlatform } from '@/platform/PlatformProvider';
import { BASEMAP_COLORS } from '@/theme/basemap-colors';
import { type Palette, PALETTES } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import type { MapSettings, OverlayColors } from './messages';

function getOverlayColors({ primary, accent, surface, border, title, secondary }: Palette): OverlayColors {
  // A marker has white text in both schemes, and only the light palette's tones are dark enough for it.
  const { success, warning, secondary: neutral, title: dark, 'on-fill': markerText } = PALETTES.light;
  return {
    primary,
    success,
    warning,
    neutral,
    dark,
    markerText,
    route: accent,
    surface,
    border,
    title,
    secondary,
  };
}

export function useMapSettings(): MapSettings {
  const { t } = useTranslation('map');
  const { apiUrl } = usePlatform();
  const { colorScheme } = useTheme();
  const language = useLanguage();

  return useMemo(
    () => ({
      tilesUrl: `${apiUrl}/tiles`,
      language,
      clusterLabel: t('cluster'),
      basemapColors: BASEMAP_COLORS[colorScheme],
      overlayColors: getOverlayColors(PALETTES[colorScheme]),
    }),
    [apiUrl, colorScheme, language, t],
  );
}
