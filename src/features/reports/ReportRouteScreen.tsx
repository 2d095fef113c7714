import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { Report } from '@/domain/report';
import { useFormatter } from '@/i18n/use-formatter';
import { RouteMap } from '@/map/RouteMap';
import { useReport } from '@/services/use-report';

import { useShiftRoute } from './detail/use-shift-route';

function FullRoute({ report }: { report: Report }): ReactNode {
  const { formatDistance, formatFullDay } = useFormatter();
  const { bottom } = useSafeAreaInsets();
  const { points } = useShiftRoute(report);
  const { driverName, date, distanceKm } = report.shift;

  return (
    <>
      <RouteMap interactive points={points} events={report.events} />
      <View className="border-t border-border" style={{ paddingBottom: bottom }}>
        <ListRow
          leading={<Avatar name={driverName} />}
          title={driverName}
          subtitle={formatFullDay(date)}
          trailing={
            <Text variant="heading" tabular>
              {formatDistance(distanceKm)}
            </Text>
          }
          hasDivider={false}
        />
      </View>
    </>
  );
}

export function ReportRouteScreen({ route }: StaticScreenProps<{ shiftId: string }>): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  const { report, error, refetch } = useReport(route.params.shiftId);

  return (
    <Screen>
      <StackHeader
        title={t('route.title')}
        trailing={
          report?.shift.routeIncomplete && <Tag tone="warning" label={t('records:routeIncomplete')} />
        }
      />
      <QueryBoundary query={{ data: report, error, refetch }}>
        {(loadedReport) => <FullRoute report={loadedReport} />}
      </QueryBoundary>
    </Screen>
  );
}
