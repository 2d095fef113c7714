import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Tab, type TabProps } from '@/components/Tab';
import { Text } from '@/components/Text';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps extends TabProps {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  /** The number of records to review. 0 hides the badge. */
  badgeCount: number;
}

export function TabButton({
  label,
  icon,
  selectedIcon,
  selected,
  badgeCount,
  ...tabProps
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const color = selected ? 'accent' : 'secondary';
  return (
    <Tab
      {...tabProps}
      selected={selected}
      aria-label={badgeCount > 0 ? t('tabs.withBadge', { label, badgeCount }) : label}
      // The label scales only a little, so iOS enlarges it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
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
    </Tab>
  );
}
