import enAuth from './locales/en/auth.json';
import enCommon from './locales/en/common.json';
import enCompany from './locales/en/company.json';
import enCorrections from './locales/en/corrections.json';
import enErrors from './locales/en/errors.json';
import enExports from './locales/en/exports.json';
import enInspection from './locales/en/inspection.json';
import enLiveMap from './locales/en/liveMap.json';
import enMap from './locales/en/map.json';
import enMonthEnd from './locales/en/monthEnd.json';
import enOnboarding from './locales/en/onboarding.json';
import enPdf from './locales/en/pdf.json';
import enRecords from './locales/en/records.json';
import enReports from './locales/en/reports.json';
import enRollCall from './locales/en/rollCall.json';
import enRollCallReview from './locales/en/rollCallReview.json';
import enSettings from './locales/en/settings.json';
import enToday from './locales/en/today.json';
import enVehicles from './locales/en/vehicles.json';
import jaAuth from './locales/ja/auth.json';
import jaCommon from './locales/ja/common.json';
import jaCompany from './locales/ja/company.json';
import jaCorrections from './locales/ja/corrections.json';
import jaErrors from './locales/ja/errors.json';
import jaExports from './locales/ja/exports.json';
import jaInspection from './locales/ja/inspection.json';
import jaLiveMap from './locales/ja/liveMap.json';
import jaMap from './locales/ja/map.json';
import jaMonthEnd from './locales/ja/monthEnd.json';
import jaOnboarding from './locales/ja/onboarding.json';
import jaPdf from './locales/ja/pdf.json';
import jaRecords from './locales/ja/records.json';
import jaReports from './locales/ja/reports.json';
import jaRollCall from './locales/ja/rollCall.json';
import jaRollCallReview from './locales/ja/rollCallReview.json';
import jaSettings from './locales/ja/settings.json';
import jaToday from './locales/ja/today.json';
import jaVehicles from './locales/ja/vehicles.json';

export const RESOURCES = {
  en: {
    auth: enAuth,
    common: enCommon,
    company: enCompany,
    corrections: enCorrections,
    errors: enErrors,
    exports: enExports,
    inspection: enInspection,
    liveMap: enLiveMap,
    map: enMap,
    monthEnd: enMonthEnd,
    onboarding: enOnboarding,
    pdf: enPdf,
    records: enRecords,
    reports: enReports,
    rollCall: enRollCall,
    rollCallReview: enRollCallReview,
    settings: enSettings,
    today: enToday,
    vehicles: enVehicles,
  },
  ja: {
    auth: jaAuth,
    common: jaCommon,
    company: jaCompany,
    corrections: jaCorrections,
    errors: jaErrors,
    exports: jaExports,
    inspection: jaInspection,
    liveMap: jaLiveMap,
    map: jaMap,
    monthEnd: jaMonthEnd,
    onboarding: jaOnboarding,
    pdf: jaPdf,
    records: jaRecords,
    reports: jaReports,
    rollCall: jaRollCall,
    rollCallReview: jaRollCallReview,
    settings: jaSettings,
    today: jaToday,
    vehicles: jaVehicles,
  },
};
