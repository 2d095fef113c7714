import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { findUnclosedShift } from '@/database/shifts';
import { getCalendarDate } from '@/domain/calendar';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';
import { useLocalQuery } from '@/services/use-local-query';

import { FirstDownloadBoundary } from './FirstDownloadBoundary';
import { OffDutyView } from './off-duty/OffDutyView';
import { OnDutyView } from './on-duty/OnDutyView';
import { StatusChip } from './StatusChip';
import { useClockValue } from './use-clock-value';
import { useHourReminders } from './use-hour-reminders';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { timeZone } = useMembership().company;
  const today = useClockValue((now) => getCalendarDate(now, timeZone));
  const unclosedShift = useLocalQuery(findUnclosedShift);
  useHourReminders();

  return (
    <Screen>
      <TabHeader
        title={t('tabs.today')}
        subtitle={formatDay(today)}
        trailing={<StatusChip state={unclosedShift?.shift.state ?? 'closed'} />}
      />
      {unclosedShift ? (
        <OnDutyView {...unclosedShift} />
      ) : (
        <FirstDownloadBoundary>
          <OffDutyView />
        </FirstDownloadBoundary>
      )}
    </Screen>
  );
}
