import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { PhotoViewer } from '@/components/overlay/PhotoViewer';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/services/ServicesProvider';

import { loadPhoto, type PhotoReference } from '../inspection-photos';

const FRAME_CLASS_NAME = 'h-[72px] w-[72px] overflow-hidden rounded-control';

/** Renders nothing when the inspection result has no photo. */
export function PhotoThumbnail({ photo, label }: { photo: PhotoReference; label: string }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const services = useServices();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['photo', photo],
    queryFn: () => loadPhoto(services, photo),
    staleTime: Infinity,
  });

  if (isError) {
    return (
      <Touchable
        aria-label={t('inspection.retryPhoto')}
        onPress={() => refetch()}
        className={`${FRAME_CLASS_NAME} items-center justify-center gap-1 bg-surface`}
      >
        <Icon name="image-outline" color="secondary" />
        <Text variant="micro" color="secondary">
          {t('common:retry')}
        </Text>
      </Touchable>
    );
  }
  if (!uri) return photo.photoKey ? <Skeleton className={FRAME_CLASS_NAME} /> : null;

  return (
    <>
      <Touchable
        aria-label={t('inspection.photo', { label })}
        onPress={() => setIsViewerOpen(true)}
        className={FRAME_CLASS_NAME}
      >
        <Image source={{ uri }} accessibilityLabel={label} style={{ flex: 1 }} />
      </Touchable>
      {isViewerOpen && <PhotoViewer source={{ uri }} label={label} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
