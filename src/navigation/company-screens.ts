import { CompanyProfileScreen } from '@/features/company/CompanyProfileScreen';
import { HourLimitsScreen } from '@/features/company/HourLimitsScreen';
import { VehicleDetailScreen } from '@/features/company/VehicleDetailScreen';
import { AuditCheckScreen } from '@/features/month-end/AuditCheckScreen';
import { MonthSummaryScreen } from '@/features/month-end/MonthSummaryScreen';

export const companyScreens = {
  CompanyProfile: CompanyProfileScreen,
  HourLimits: HourLimitsScreen,
  VehicleDetail: VehicleDetailScreen,
  MonthSummary: MonthSummaryScreen,
  AuditCheck: AuditCheckScreen,
};
