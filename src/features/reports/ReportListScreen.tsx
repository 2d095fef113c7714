import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useMembership } from '@/services/session-hooks';

import { ReportCalendar } from './calendar/ReportCalendar';
import { ReportList } from './list/ReportList';
import { getMonthRangeOfDate, type ReportFilter } from './report-filter';
import { useToday } from './use-today';

export function ReportListScreen(): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const { member } = useMembership();
  const today = useToday();
  const [isCalendarShown, setIsCalendarShown] = useState(false);
  const [selectedFilter, setSelectedFilter] = useState<ReportFilter | null>(null);

  // A manager who becomes a driver has no control to clear the driver filter, which the server then refuses.
  const driverId = member.role === 'manager' ? selectedFilter?.driverId : undefined;
  const listFilter = { ...getMonthRangeOfDate(today), ...selectedFilter, driverId };
  const filter = isCalendarShown
    ? { ...listFilter, ...getMonthRangeOfDate(listFilter.startDate) }
    : listFilter;
  const ReportView = isCalendarShown ? ReportCalendar : ReportList;

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.reports')}
        trailing={
          <View className="-mr-3 flex-row">
            <IconButton
              icon={isCalendarShown ? 'list-outline' : 'calendar-outline'}
              label={t(isCalendarShown ? 'list.showList' : 'list.showCalendar')}
              onPress={() => setIsCalendarShown(!isCalendarShown)}
            />
            <IconButton
              icon="share-outline"
              label={t('list.export')}
              onPress={() => navigation.navigate('Export', { filter })}
            />
          </View>
        }
      />
      <ReportView filter={filter} onFilterChange={setSelectedFilter} />
    </Screen>
  );
}
