import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  selected: boolean;
  /** The number of records to review. 0 hides the badge. */
  badgeCount: number;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  selectedIcon,
  selected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const color = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabs.withBadge', { label, badgeCount }) : label}
      aria-selected={selected}
      onPress={onPress}
      className="h-[62px] flex-1 items-center justify-center gap-0.5"
    >
      <Icon name={selected ? selectedIcon : icon} size={26} color={color} />
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View className="absolute left-1/2 top-1 ml-0.5 min-w-5 items-center rounded-full border-2 border-surface bg-danger-fill px-1">
          <Text variant="micro" weight="bold" color="on-fill" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
