import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { FooterAction } from '@/components/FooterAction';
import { DateField } from '@/components/form/DateField';
import { Sheet } from '@/components/overlay/Sheet';
import { addCalendarDays, type CalendarDate, type DateRange } from '@/domain/calendar';

import { getMonthRangeOfDate, getSingleDateRange, isSameRange } from '../report-filter';
import { useToday } from '../use-today';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  const thisMonth = getMonthRangeOfDate(today);
  const presets = [
    { label: t('common:today'), range: getSingleDateRange(today) },
    { label: t('filter.lastSevenDays'), range: { startDate: addCalendarDays(today, -6), endDate: today } },
    { label: t('filter.thisMonth'), range: thisMonth },
    { label: t('filter.lastMonth'), range: getMonthRangeOfDate(addCalendarDays(thisMonth.startDate, -1)) },
  ];

  // Moving one bound past the other moves both, so the range is never reversed.
  function changeStartDate(startDate: CalendarDate): void {
    setRange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate });
  }

  function changeEndDate(endDate: CalendarDate): void {
    setRange({ startDate: endDate < range.startDate ? endDate : range.startDate, endDate });
  }

  return (
    <Sheet
      title={t('filter.dates')}
      onClose={onClose}
      footer={<FooterAction primary={{ label: t('filter.apply'), onPress: () => onApply(range) }} />}
    >
      <View className="gap-3 px-4 pb-4 pt-2">
        <View className="-mx-1 flex-row flex-wrap">
          {presets.map((preset) => (
            <View key={preset.label} className="w-1/2 px-1">
              <ChoiceChip
                label={preset.label}
                selected={isSameRange(preset.range, range)}
                onPress={() => onApply(preset.range)}
              />
            </View>
          ))}
        </View>
        <DateField
          label={t('filter.startDate')}
          value={range.startDate}
          maxDate={today}
          onChange={changeStartDate}
        />
        <DateField
          label={t('filter.endDate')}
          value={range.endDate}
          maxDate={thisMonth.endDate}
          onChange={changeEndDate}
        />
      </View>
    </Sheet>
  );
}
