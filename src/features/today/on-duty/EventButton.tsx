import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ShiftEventType } from '@/domain/shift-event';
import { EVENT_ICONS } from '@/features/timeline/event-icons';

/** In a narrower window, "Depart delivery" at 14 px reaches the edges of its button. */
const MIN_WIDE_WINDOW_WIDTH = 375;

const VARIANTS = {
  normal: { className: 'border-primary-soft bg-primary-soft', color: 'accent' },
  suggested: { className: 'border-primary bg-primary', color: 'on-fill' },
  end: { className: 'border-danger bg-surface', color: 'danger' },
  disabled: { className: 'border-muted bg-muted', color: 'disabled' },
} as const;

interface EventButtonProps {
  type: ShiftEventType;
  disabled: boolean;
  isSuggested: boolean;
  onPress: (type: ShiftEventType) => void;
}

function selectVariant({ type, disabled, isSuggested }: EventButtonProps): keyof typeof VARIANTS {
  if (disabled) return 'disabled';
  if (isSuggested) return 'suggested';
  return type === 'end' ? 'end' : 'normal';
}

export function EventButton(props: EventButtonProps): ReactNode {
  const { type, disabled, onPress } = props;
  const { t } = useTranslation('records');
  const { className, color } = VARIANTS[selectVariant(props)];
  const isNarrow = useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH;
  const label = t(`eventType.${type}`);

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress(type)}
      className={`min-h-[72px] flex-1 items-center justify-center gap-1 rounded-card border py-1.5 ${className}`}
    >
      <Icon name={EVENT_ICONS[type].outline} size={24} color={color} />
      <Text size={isNarrow ? 13 : 14} weight="bold" color={color} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
