import type { ImageProps } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemeScope } from '@/theme/ThemeProvider';

import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  source: ImageProps['source'];
  label: string;
  onClose: () => void;
}

export function PhotoViewer({ source, label, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay label={label} placement="fill" onDismiss={onClose}>
      <ThemeScope colorScheme="dark" className="flex-1">
        <StatusBar style="light" />
        <Screen>
          <View className="min-h-14 flex-row items-center pl-4 pr-1">
            <Text role="heading" variant="subheading" numberOfLines={2} className="flex-1">
              {label}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          <ZoomableImage source={source} label={label} />
        </Screen>
      </ThemeScope>
    </Overlay>
  );
}
