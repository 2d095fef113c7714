import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getCalendarMonth } from '@/domain/calendar';
import { useUnreviewedRollCallCount } from '@/features/roll-call-review/use-unreviewed-roll-call-count';

import type { ReportFilter } from '../report-filter';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 rounded-control border border-border bg-surface px-0.5 py-2"
    >
      <Icon name={icon} color="accent" />
      <Text size={13} weight="semibold" color="title" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function ManagerShortcuts({ filter }: { filter: ReportFilter }): ReactNode {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();
  const unreviewedCount = useUnreviewedRollCallCount();
  const month = getCalendarMonth(filter.startDate);

  return (
    <View className="gap-2">
      {unreviewedCount > 0 && (
        <Notice
          tone="danger"
          title={t('list.rollCallsToReview', { count: unreviewedCount })}
          onPress={() => navigate('RollCallList', { filter, tabName: 'unreviewed' })}
        />
      )}
      <View className="flex-row gap-2">
        <Shortcut
          icon="people-outline"
          label={t('shortcut.rollCalls')}
          onPress={() => navigate('RollCallList', { filter })}
        />
        <Shortcut
          icon="stats-chart-outline"
          label={t('shortcut.monthSummary')}
          onPress={() => navigate('MonthSummary', { month })}
        />
        <Shortcut
          icon="shield-checkmark-outline"
          label={t('shortcut.auditCheck')}
          onPress={() => navigate('AuditCheck', { month })}
        />
      </View>
    </View>
  );
}
