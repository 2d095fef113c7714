import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import type { Coordinates } from '@/domain/geo';
import { usePlatform } from '@/platform/PlatformProvider';
import type { WebViewHandle } from '@/platform/web-view';

import { BasemapLabels } from './BasemapLabels';
import { MAP_PAGE_HTML } from './generated/map-page';
import type { BasemapState, MapCommand, MapMarker, MapPageEvent, MapPath } from './messages';
import { listPageCommands, type MapContent } from './page-commands';
import { useMapSettings } from './use-map-settings';

export interface MapViewHandle {
  focusPosition: (position: Coordinates) => void;
}

interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  label: string;
  markers: MapMarker[];
  /** Compared by identity. */
  path?: MapPath;
  /** A map that is not interactive ignores touches. */
  interactive: boolean;
  onMarkerPress?: (markerId: string) => void;
  onClusterPress?: (markerIds: string[]) => void;
}

const EMPTY_PATH: MapPath = [];

export function MapView({
  ref,
  label,
  markers,
  path = EMPTY_PATH,
  interactive,
  onMarkerPress,
  onClusterPress,
}: MapViewProps): ReactNode {
  const { t } = useTranslation('map');
  const { WebView } = usePlatform();
  const settings = useMapSettings();
  const webViewRef = useRef<WebViewHandle<MapCommand>>(null);
  // `null` until the page is ready.
  const shownContentRef = useRef<MapContent | null>(null);
  const [basemap, setBasemap] = useState<BasemapState | null>(null);

  function postCommand(command: MapCommand): void {
    webViewRef.current?.postMessage(command);
  }

  function updatePage(shownContent: MapContent | null): void {
    const content = { settings, markers, path };
    listPageCommands(shownContent, content).forEach(postCommand);
    shownContentRef.current = content;
  }

  function handlePageEvent(event: MapPageEvent): void {
    switch (event.type) {
      case 'ready':
        return updatePage(null);
      case 'basemapChange':
        return setBasemap(event.basemap);
      case 'markerPress':
        return onMarkerPress?.(event.markerId);
      case 'clusterPress':
        return onClusterPress?.(event.markerIds);
    }
  }

  useEffect(() => {
    if (shownContentRef.current) updatePage(shownContentRef.current);
  });
  useImperativeHandle(ref, () => ({
    focusPosition: ({ lat, lon }) => postCommand({ type: 'focusPosition', position: { lat, lon } }),
  }));

  return (
    <View
      aria-hidden={!interactive}
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: settings.basemapColors.land, pointerEvents: interactive ? 'auto' : 'none' }}
    >
      <WebView ref={webViewRef} html={MAP_PAGE_HTML} accessibilityLabel={label} onMessage={handlePageEvent} />
      {basemap && <BasemapLabels {...basemap} />}
      {interactive && (
        <View className="absolute right-3 top-3">
          <IconButton
            variant="floating"
            icon="scan-outline"
            label={t('fitContent')}
            onPress={() => postCommand({ type: 'fitContent' })}
          />
        </View>
      )}
    </View>
  );
}
