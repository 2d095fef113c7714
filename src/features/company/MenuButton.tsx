import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

export function MenuButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation('company');
  return (
    <IconButton
      icon="ellipsis-vertical"
      iconSize={20}
      color="secondary"
      label={t('optionsFor', { name })}
      onPress={onPress}
    />
  );
}
