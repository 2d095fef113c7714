import { ExportScreen } from '@/features/exports/ExportScreen';
import { ReportDetailScreen } from '@/features/reports/ReportDetailScreen';
import { ReportRouteScreen } from '@/features/reports/ReportRouteScreen';
import { RollCallListScreen } from '@/features/roll-call-review/RollCallListScreen';

export const reportScreens = {
  ReportDetail: ReportDetailScreen,
  ReportRoute: ReportRouteScreen,
  RollCallList: RollCallListScreen,
  Export: ExportScreen,
};
