import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/overlay/Overlay';
import { showErrorToast } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Touchable } from '@/components/Touchable';
import type { ViewfinderHandle } from '@/platform/camera';
import { useServices } from '@/services/ServicesProvider';
import { ThemeScope } from '@/theme/ThemeProvider';

import { usePhotoCapture } from './use-photo-capture';

type CameraState = 'requestingAccess' | 'starting' | 'ready' | 'denied' | 'failed';

interface CameraOverlayProps {
  title: string;
  onSaved: (fileName: string) => void;
  onClose: () => void;
}

export function CameraOverlay({ title, onSaved, onClose }: CameraOverlayProps): ReactNode {
  const { t } = useTranslation(['inspection', 'common']);
  const { camera, device, photoLibrary } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { isCapturing, capturePhoto } = usePhotoCapture(onSaved);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [state, setState] = useState<CameraState>('requestingAccess');
  const canTakePhoto = state === 'ready' && !isCapturing;

  useEffect(() => {
    camera.requestAccess().then(
      (isGranted) => setState(isGranted ? 'starting' : 'denied'),
      () => setState('failed'),
    );
  }, [camera]);

  // Access is read on mount, so the overlay closes to pick up a permission granted in the settings.
  function openSettings(): void {
    onClose();
    device.openAppSettings().catch(showErrorToast);
  }

  return (
    <Overlay label={title} placement="fill" onDismiss={onClose}>
      <ThemeScope colorScheme="dark" className="flex-1">
        <StatusBar style="light" />
        <Screen>
          <StackHeader title={title} onBack={onClose} />
          <View className="flex-1">
            {(state === 'starting' || state === 'ready') && (
              <camera.Viewfinder
                ref={viewfinderRef}
                onReady={() => setState('ready')}
                onError={() => setState('failed')}
              />
            )}
            {(state === 'denied' || state === 'failed') && (
              <EmptyState
                icon="camera-outline"
                title={t(`camera.${state}.title`)}
                message={t(`camera.${state}.message`)}
                action={
                  state === 'denied' ? { label: t('common:openSettings'), onPress: openSettings } : undefined
                }
              />
            )}
          </View>
          <View className="flex-row items-center justify-between px-8 py-5" style={{ marginBottom: bottom }}>
            <IconButton
              icon="images-outline"
              iconSize={28}
              label={t('camera.library')}
              disabled={isCapturing}
              onPress={() => capturePhoto(photoLibrary.pickPhoto)}
            />
            <Touchable
              aria-label={t('camera.takePhoto')}
              disabled={!canTakePhoto}
              onPress={() => capturePhoto(async () => viewfinderRef.current?.takePhoto() ?? null)}
              className="h-[72px] w-[72px] rounded-full border-4 border-title p-1"
            >
              <View className={`flex-1 rounded-full ${canTakePhoto ? 'bg-title' : 'bg-disabled'}`} />
            </Touchable>
            <View className="w-12" />
          </View>
        </Screen>
      </ThemeScope>
    </Overlay>
  );
}
