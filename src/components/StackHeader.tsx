import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** Defaults to going back one screen. */
  onBack?: () => void;
}

export function StackHeader({ title, trailing, onBack }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[52px] flex-row items-center border-b border-border pl-1 pr-4">
      <IconButton icon="chevron-back" label={t('back')} onPress={onBack ?? navigation.goBack} />
      <Text role="heading" variant="subheading" numberOfLines={1} className="mr-2 flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
