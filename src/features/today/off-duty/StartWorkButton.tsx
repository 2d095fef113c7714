import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStartFlow } from '@/features/start-work/use-start-flow';

export function StartWorkButton({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation('records');
  const { beginStartFlow } = useStartFlow();
  const color = disabled ? 'disabled' : 'on-fill';

  return (
    <Touchable
      aria-label={t('eventType.start')}
      disabled={disabled}
      onPress={beginStartFlow}
      className="min-h-[72px] flex-row items-center justify-center gap-2 overflow-hidden rounded-card bg-muted"
    >
      {!disabled && <Gradient name="action" className="absolute inset-0" />}
      <Icon name={disabled ? 'lock-closed' : 'play'} size={22} color={color} />
      <Text variant="title" color={color}>
        {t('eventType.start')}
      </Text>
    </Touchable>
  );
}
