import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { PhotoViewer } from '@/components/overlay/PhotoViewer';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/services/ServicesProvider';

interface PhotoTileProps {
  /** The inspection item's label. */
  label: string;
  fileName: string | null;
  onAdd: () => void;
  onRemove: () => void;
}

export function PhotoTile({ label, fileName, onAdd, onRemove }: PhotoTileProps): ReactNode {
  const { t } = useTranslation(['inspection', 'common']);
  const { photoStore } = useServices();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photo.removeTitle'),
      message: t('photo.removeMessage'),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (isConfirmed) onRemove();
  }

  if (fileName === null) {
    return (
      <Touchable
        aria-label={t('photo.addLabel', { label })}
        onPress={onAdd}
        className="h-[98px] w-24 items-center justify-center gap-1 rounded-control border border-border bg-background"
      >
        <Icon name="camera-outline" size={24} color="secondary" />
        <Text variant="micro" className="text-center">
          {t('photo.add')}
        </Text>
      </Touchable>
    );
  }

  const source = { uri: photoStore.getPhotoUri(fileName) };
  return (
    <View className="h-[98px] w-24">
      <Touchable
        aria-label={t('photo.view', { label })}
        onPress={() => setIsViewerOpen(true)}
        className="flex-1 overflow-hidden rounded-control"
      >
        <Image source={source} accessibilityLabel={label} contentFit="cover" style={{ flex: 1 }} />
      </Touchable>
      <Touchable
        aria-label={t('photo.remove', { label })}
        onPress={confirmRemoval}
        className="absolute -right-2 -top-2 h-12 w-12 items-center justify-center"
      >
        <View className="rounded-full bg-toast p-1">
          <Icon name="close" size={16} color="on-fill" />
        </View>
      </Touchable>
      {isViewerOpen && <PhotoViewer source={source} label={label} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}
